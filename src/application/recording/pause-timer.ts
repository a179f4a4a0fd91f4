import type { Clock } from '@/application/ports/device';

/**
 * Returns a function that gives the whole seconds since `initialMs` before this call. The monotonic
 * clock stops while Android is suspended and the wall clock can be set back, so the larger
 * difference counts.
 */
export function startPauseTimer(clock: Clock, initialMs: number): () => number {
  const startEpochMs = clock.getEpochMs();
  const startMonotonicMs = clock.getMonotonicMs();
  return () => {
    const elapsedMs = Math.max(
      clock.getEpochMs() - startEpochMs,
      clock.getMonotonicMs() - startMonotonicMs,
    );
    return Math.round((initialMs + elapsedMs) / 1000);
  };
}
