import { vi } from 'vitest';

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: 40_000 });
}
