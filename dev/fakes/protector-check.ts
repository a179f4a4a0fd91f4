import type { ProtectorCheck } from '@/domain/protector/protector-check';

export function createProtectorCheck(overrides: Partial<ProtectorCheck> = {}): ProtectorCheck {
  return {
    protectorName: null,
    method: 'oshaField',
    ratingDb: 25,
    protectorType: 'earmuffs',
    typedLceqDb: null,
    typedLeqDb: null,
    ...overrides,
  };
}
