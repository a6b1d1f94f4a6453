import { useEffect, useState } from 'react';

/** True once `durationMs` has passed since mounting, or since `resetKey` last changed. */
export function useHasElapsed(durationMs: number, resetKey: string | number = 0): boolean {
  const [elapsedKey, setElapsedKey] = useState<string | number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setElapsedKey(resetKey), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, resetKey]);
  return elapsedKey === resetKey;
}
