import type { Translate } from '@/application/localization/create-i18n';
import type { Standard } from '@/domain/exposure/standard';

/** The parameters that `standard` defines, as label and value. `thresholdDb` is the one in use. */
export function listStandardParameters(
  standard: Standard,
  thresholdDb: number | null,
  t: Translate,
) {
  const parameters = [
    ['criterion', standard.criterionDb, 'dbA'],
    ['exchangeRate', standard.exchangeDb, 'db'],
    ['actionLevel', standard.actionDb, 'dbA'],
    ['upperActionLevel', standard.upperActionDb, 'dbA'],
    ['limit', standard.limitDb, 'dbA'],
    ['levelCeiling', standard.levelCeilingDb, 'dbA'],
    ['peakActionLevel', standard.peakActionDb, 'dbC'],
    ['upperPeakActionLevel', standard.upperPeakActionDb, 'dbC'],
    ['peakCeiling', standard.peakCeilingDb, standard.id === 'eu' ? 'dbC' : 'db'],
    ['threshold', thresholdDb, 'dbA'],
  ] as const;

  return parameters
    .filter(([name, levelDb]) => levelDb !== null || name === 'threshold')
    .map(([name, levelDb, unit]) => ({
      name,
      label: t(`exposure:parameter.${name}`),
      value:
        levelDb === null ? t('exposure:parameter.noThreshold') : `${levelDb} ${t(`units.${unit}`)}`,
    }));
}
