import type { BusinessMode } from '@/domain/business-mode';
import { isAutoName } from '@/domain/session/auto-name';
import { getSessionSetup, type SessionSetup } from '@/domain/session/session';
import { DEFAULT_SHIFT_HOURS } from '@/domain/session/session-form';
import type { Settings } from '@/domain/settings';

const ROOM_RATING_MODES: readonly BusinessMode[] = ['hvac', 'facility'];

/** What New Session starts with: a copy of `original`, or the defaults. An empty name is automatic. */
export function createInitialSetup(
  settings: Pick<Settings, 'businessMode' | 'defaultStandardId'>,
  original: SessionSetup | null,
): SessionSetup {
  if (original) {
    return { ...getSessionSetup(original), name: isAutoName(original.name) ? '' : original.name };
  }
  return {
    name: '',
    site: null,
    machine: null,
    room: null,
    client: null,
    notes: null,
    shiftHours: DEFAULT_SHIFT_HOURS,
    roomTarget: null,
    standardId: settings.defaultStandardId,
    hasOctaveBands: ROOM_RATING_MODES.includes(settings.businessMode),
  };
}
