import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { FailureView } from '../components/ErrorBoundary';
import type { Runtime } from '../runtime/Runtime';
import { RuntimeContext } from '../runtime/useRuntime';
import type { Services } from '../services/Services';
import { createRuntime } from './createRuntime';

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  const [state, setState] = useState<Runtime | 'starting' | 'failed'>('starting');
  const isStarting = state === 'starting';

  useEffect(() => {
    if (isStarting) createRuntime(services).then(setState, () => setState('failed'));
  }, [services, isStarting]);

  if (state === 'starting') return null;
  if (state === 'failed') {
    return (
      <FailureView
        title="Earshot couldn’t start"
        message="It couldn’t open its storage. Free up some space on this phone, then try again."
        actionTitle="Try again"
        onRetry={() => setState('starting')}
      />
    );
  }
  return (
    <RuntimeContext value={state}>
      <QueryClientProvider client={state.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
