import { calculateTwaDb, projectDosePct } from './dose';
import type { Standard } from './standard';
import { decideVerdict, type ExposureLevels, type Verdict } from './verdict';

export const MIN_TWA_DURATION_SEC = 10;

type MeasuredExposure = Omit<ExposureLevels, 'twaDb'> & {
  durationSec: number;
  /** Dose accumulated in `durationSec`, not projected to the shift. */
  dosePct: number;
  overloadSec: number;
};

export type ShiftExposure = {
  /** Null under MIN_TWA_DURATION_SEC and at zero dose. */
  twaDb: number | null;
  verdict: Verdict;
  isInconclusive: boolean;
};

export function isTooShortForTwa(durationSec: number): boolean {
  return durationSec < MIN_TWA_DURATION_SEC;
}

/** `dosePct`, measured in `durationSec`, over the whole shift. Null under MIN_TWA_DURATION_SEC. */
export function calculateShiftDosePct(
  dosePct: number,
  { durationSec, shiftHours }: { durationSec: number; shiftHours: number },
): number | null {
  return isTooShortForTwa(durationSec) ? null : projectDosePct(dosePct, durationSec, shiftHours);
}

/** Projects a measurement over a shift of `shiftHours` and judges it against `standard`. */
export function assessShiftExposure(
  measured: MeasuredExposure,
  standard: Standard,
  shiftHours: number,
): ShiftExposure {
  const shiftDosePct = calculateShiftDosePct(measured.dosePct, { ...measured, shiftHours });
  const isTooShort = shiftDosePct === null;
  const twaDb = isTooShort ? null : calculateTwaDb(shiftDosePct, standard);
  const verdict = decideVerdict({ ...measured, twaDb }, standard);
  const isInconclusive = verdict === 'ok' && (isTooShort || measured.overloadSec > 0);
  return { twaDb, verdict, isInconclusive };
}
