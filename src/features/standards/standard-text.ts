import type { Translate } from '@/application/localization/create-i18n';
import type { Formatter } from '@/application/localization/formatter';
import type { TableRow } from '@/design-system/table';
import { calculateAllowedTimeSec } from '@/domain/exposure/dose';
import type { Standard } from '@/domain/exposure/standard';
import { classifyLevel } from '@/domain/exposure/verdict';
import { getStandardDuties } from '@/features/common/text/verdict-text';

const TABLE_LEVELS_DB = [80, 85, 90, 95, 100, 105, 110, 115];

/** Each level with the status that 8 h at that level would get, and its allowed time. */
export function listExposureTimeRows(
  standard: Standard,
  { t, formatDuration }: Formatter,
): TableRow[] {
  return TABLE_LEVELS_DB.map((levelDb) => {
    const verdict = classifyLevel(levelDb, standard);
    return {
      key: String(levelDb),
      cells: [
        `${levelDb} ${t('units.dbA')}`,
        { text: t(`exposure:status.${verdict}`), tone: verdict },
        formatDuration(calculateAllowedTimeSec(levelDb, standard)),
      ],
    };
  });
}

/** The duties of each tier that `standard` defines, from the lowest level up. */
export function listDutyTiers(standard: Standard, t: Translate) {
  const duties = getStandardDuties(standard, t);
  const tiers = [
    { tone: 'action', bound: 'from', levelDb: standard.actionDb, duty: duties.action },
    { tone: 'action', bound: 'from', levelDb: standard.upperActionDb, duty: duties.upperAction },
    { tone: 'overLimit', bound: 'above', levelDb: standard.limitDb, duty: duties.overLimit },
  ] as const;

  return tiers.flatMap(({ tone, bound, levelDb, duty }) =>
    levelDb === null || duty === null
      ? []
      : [{ tone, title: t(`standards:tier.${bound}`, { levelDb }), duty }],
  );
}
