import type { Clock } from '@/application/ports/device';

/** ISO 8601 in UTC, the form of every stored timestamp. */
export function getCurrentIsoTime(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}
