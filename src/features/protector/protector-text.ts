import type { Formatter } from '@/application/localization/formatter';
import type { Tone } from '@/design-system/tokens';
import { getStandard } from '@/domain/exposure/standard';
import { getRatingScale, NIOSH_NRR_FACTORS } from '@/domain/protector/attenuation';
import type { ProtectorCheck } from '@/domain/protector/protector-check';
import type { ProtectorNoise } from '@/domain/protector/protector-noise';
import type { ProtectorResult, ProtectorStatus } from '@/domain/protector/protector-result';
import { OVER_PROTECTION_DB } from '@/domain/protector/protector-target';
import {
  type Figure,
  formatValueWithUnit,
  NO_VALUE,
  qualifyLabel,
} from '@/features/common/text/figures';

export type AssessedCheck = {
  check: ProtectorCheck;
  noise: ProtectorNoise;
  result: ProtectorResult;
};

export type ProtectorText = ReturnType<typeof describeProtector>;

const STATUS_TONES: Record<ProtectorStatus, Tone> = {
  insufficient: 'overLimit',
  adequate: 'ok',
  overProtection: 'action',
  inconclusive: 'neutral',
};

export function formatFormula(
  { method, protectorType }: Pick<ProtectorCheck, 'method' | 'protectorType'>,
  { formatNumber }: Formatter,
): string {
  return {
    oshaField: 'Leq − (NRR − 7) / 2',
    oshaAppendixB: 'Leq − (NRR − 7)',
    niosh: `Leq − (${formatNumber(NIOSH_NRR_FACTORS[protectorType])} × NRR − 7)`,
    snr: 'LCeq − SNR + 4',
    nrrsf: 'Leq − NRRsf',
  }[method];
}

/** "NRR 25". */
export function formatRating(
  { method, ratingDb }: Pick<ProtectorCheck, 'method' | 'ratingDb'>,
  { t, formatNumber }: Formatter,
): string {
  return t('protector:rating', { scale: getRatingScale(method), value: formatNumber(ratingDb) });
}

function getLowestRatingFigure({ check, noise, result }: AssessedCheck, formatter: Formatter) {
  const { t } = formatter;
  const label = t('protector:lowestRating');
  const { lowestRatingDb } = result;
  if (lowestRatingDb === null) return { label, value: t('protector:noRating') };

  const hasCaveats = noise.caveats.length > 0;
  if (lowestRatingDb === 0) {
    return { label, value: hasCaveats ? NO_VALUE : t('protector:notNeeded') };
  }
  return {
    label: qualifyLabel(label, hasCaveats, t),
    value: formatRating({ ...check, ratingDb: lowestRatingDb }, formatter),
  };
}

function listCaveats({ check, noise, result }: AssessedCheck, { t }: Formatter): string[] {
  const caveats: string[] = noise.caveats.map((caveat) =>
    caveat === 'overload' ? t('exposure:reason.overload') : t(`protector:caveat.${caveat}`),
  );
  if (caveats.length > 0) return caveats;
  if (result.lowestRatingDb === 0) return [t('protector:caveat.notNeeded')];

  // 29 CFR 1910.95(j).
  const levelDb = getStandard('osha').limitDb;
  const meetsOnlyOshaMinimum =
    noise.standardId === 'osha' &&
    check.method !== 'snr' &&
    result.status === 'insufficient' &&
    result.protectedLevelDb <= levelDb;
  return meetsOnlyOshaMinimum ? [t('protector:caveat.oshaMinimum', { levelDb })] : [];
}

function describeBasis({ check, noise }: AssessedCheck, { t }: Formatter): string {
  if (noise.loudestTaskName === null) return t('protector:basis.session');
  return check.method === 'snr'
    ? t('protector:basis.assessmentSnr')
    : t('protector:basis.assessment', { task: noise.loudestTaskName });
}

/** A protector check as the screen, its summary row and the PDF present it. */
export function describeProtector(assessed: AssessedCheck, formatter: Formatter) {
  const { check, noise, result } = assessed;
  const { t, formatDb, formatSignedDb } = formatter;
  const createLevelFigure = (label: string, levelDb: number, unit = t('units.dbA')): Figure => ({
    label: qualifyLabel(label, noise.caveats.includes('overload'), t),
    value: formatDb(levelDb),
    unit,
  });
  const formatDifference = (differenceDb: number) =>
    `${formatSignedDb(differenceDb)} ${t('units.db')}`;

  const noiseLevel =
    check.method === 'snr'
      ? createLevelFigure(t('exposure:figure.lceq'), result.noiseLevelDb, t('units.dbC'))
      : createLevelFigure(t('exposure:figure.leq'), result.noiseLevelDb);
  const hasNoRating = result.status === 'insufficient' && result.lowestRatingDb === null;
  const calculation = [
    { label: t(`protector:method.${check.method}`), value: formatFormula(check, formatter) },
    { label: noiseLevel.label, value: formatValueWithUnit(noiseLevel) },
    noise.longDayAllowanceDb > 0 && {
      label: t('protector:longDayAllowance'),
      value: formatDifference(noise.longDayAllowanceDb),
    },
    { label: t('protector:attenuation'), value: formatDifference(-result.attenuationDb) },
    { label: t('protector:target.source'), value: result.target.citation },
  ];

  return {
    tone: STATUS_TONES[result.status],
    title: t(`protector:status.${result.status}`),
    advice: t(`protector:advice.${hasNoRating ? 'noRating' : result.status}`, {
      levelDb: OVER_PROTECTION_DB,
    }),
    target: t(`protector:target.${result.target.isInclusive ? 'inclusive' : 'exclusive'}`, {
      levelDb: result.target.levelDb,
    }),
    caveats: listCaveats(assessed, formatter),
    noiseLevel,
    protectedLevel: createLevelFigure(t('protector:protectedLevel'), result.protectedLevelDb),
    appendixBLevel:
      result.appendixBLevelDb === null
        ? null
        : createLevelFigure(t('protector:appendixBLevel'), result.appendixBLevelDb),
    lowestRating: getLowestRatingFigure(assessed, formatter),
    calculation: calculation.filter((row) => row !== false),
    basis: describeBasis(assessed, formatter),
  };
}
