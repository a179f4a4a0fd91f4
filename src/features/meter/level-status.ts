import type { Tone } from '@/design-system/tokens';
import type { Verdict } from '@/domain/exposure/verdict';
import type { DisplayLevel } from '@/domain/session/display-level';

export type LevelStatus = Verdict | 'starting' | 'overload';

/** A clipped reading is only a lower bound, so it never shows as below a threshold. */
export function getLevelStatus(level: DisplayLevel | null): LevelStatus {
  if (level === null) return 'starting';
  return level.isOverloaded ? 'overload' : level.levelClass;
}

export const LEVEL_STATUS_TONES: Record<LevelStatus, Tone> = {
  starting: 'neutral',
  ok: 'ok',
  action: 'action',
  overLimit: 'overLimit',
  overload: 'overLimit',
};
