import type { SessionSetup } from '@/domain/session/session';

export function createSessionSetup(overrides: Partial<SessionSetup> = {}): SessionSetup {
  return {
    name: 'Compressor room',
    site: null,
    machine: null,
    room: null,
    client: null,
    notes: null,
    standardId: 'osha',
    shiftHours: 8,
    hasOctaveBands: false,
    roomTarget: null,
    ...overrides,
  };
}
