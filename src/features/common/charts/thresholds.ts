import type { Translate } from '@/application/localization/create-i18n';
import type { Threshold } from '@/design-system/charts/threshold-layout';
import type { Standard } from '@/domain/exposure/standard';

/** The lines of a level chart. An action level that equals the limit has no line of its own. */
export function listThresholds(
  { actionDb, upperActionDb, limitDb }: Standard,
  t: Translate,
): Threshold[] {
  const createThreshold = (
    name: 'action' | 'upperAction' | 'limit',
    levelDb: number,
  ): Threshold => ({
    levelDb,
    label: t(`exposure:thresholdLine.${name}`, { levelDb }),
    tone: name === 'limit' ? 'overLimit' : 'action',
  });
  return [
    ...(actionDb < limitDb ? [createThreshold('action', actionDb)] : []),
    ...(upperActionDb === null ? [] : [createThreshold('upperAction', upperActionDb)]),
    createThreshold('limit', limitDb),
  ];
}
