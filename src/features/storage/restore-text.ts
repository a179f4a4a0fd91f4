import type { Formatter } from '@/application/localization/formatter';
import { type BackupContents, RECORD_TYPES, type RecordCounts } from '@/application/ports/backup';

type Row = { label: string; value: string };

/** Lists inspections always, and other kinds of record only when there are some. */
function listCountRows(counts: RecordCounts, { t, formatNumber }: Formatter): Row[] {
  return RECORD_TYPES.filter((type) => type === 'sessions' || counts[type] > 0).map((type) => ({
    label: t(`storage:records.${type}`),
    value: formatNumber(counts[type]),
  }));
}

export function listContentRows(
  { fileName, contents }: { fileName: string; contents: BackupContents },
  formatter: Formatter,
): Row[] {
  const { t, formatDateTime } = formatter;
  const { recordCounts, latestSession } = contents;
  const rows = [
    { label: t('storage:restore.file'), value: fileName },
    ...listCountRows(recordCounts, formatter),
  ];
  if (latestSession === null) return rows;
  const value = formatDateTime(Date.parse(latestSession.startedAt), latestSession.utcOffsetMin);
  return [...rows, { label: t('storage:restore.latestSession'), value }];
}

export function describeAddedRecords(addedCounts: RecordCounts, { t, formatNumber }: Formatter) {
  const addedTypes = RECORD_TYPES.filter((type) => addedCounts[type] > 0);
  if (addedTypes.length === 0) {
    return { title: t('storage:restore.nothingNew'), message: t('storage:restore.alreadyHere') };
  }
  const lines = addedTypes.map((type) =>
    t(`storage:added.${type}`, { value: formatNumber(addedCounts[type]) }),
  );
  return { title: t('storage:restore.done'), message: lines.join('\n') };
}
