import { createContext, useContext } from 'react';
import type { Runtime } from './Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside a RuntimeProvider');
  return runtime;
}
