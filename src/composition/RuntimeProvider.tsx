import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { rebuildDatabase } from '../database/rebuildDatabase';
import { watchCorruption } from '../database/watchCorruption';
import type { Runtime } from '../runtime/Runtime';
import { RuntimeContext } from '../runtime/useRuntime';
import type { Services } from '../services/Services';
import { createRuntime } from './createRuntime';
import { StorageFailure } from './StorageFailure';

type RuntimeState =
  | { status: 'starting' | 'rebuilding' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  const [state, setState] = useState<RuntimeState>({ status: 'starting' });
  const { status } = state;

  useEffect(() => {
    const reportFailure = (error: unknown) => setState({ status: 'failed', error });
    if (status === 'starting') {
      const database = watchCorruption(services.database, reportFailure);
      createRuntime({ ...services, database }).then(
        runtime => setState({ status: 'ready', runtime }),
        reportFailure,
      );
    } else if (status === 'rebuilding') {
      rebuildDatabase(services.database, services.storage).then(
        () => setState({ status: 'starting' }),
        reportFailure,
      );
    }
  }, [services, status]);

  if (state.status === 'failed') {
    return (
      <StorageFailure
        error={state.error}
        onRetry={() => setState({ status: 'starting' })}
        onRebuild={() => setState({ status: 'rebuilding' })}
      />
    );
  }
  if (state.status !== 'ready') return null;
  return (
    <RuntimeContext value={state.runtime}>
      <QueryClientProvider client={state.runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
