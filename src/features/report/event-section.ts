import { createSessionClock } from '@/domain/session/clock-time';
import { getEventDurationSec, type SessionEvent } from '@/domain/session/session-event';

import type { Html, HtmlContent } from './html';
import type { SessionReport } from './load-session-report';
import type { ReportContext } from './report-document';
import {
  type Column,
  renderNote,
  renderParagraph,
  renderSection,
  renderTable,
  renderTonedText,
} from './report-parts';

export function renderEventSection(report: SessionReport, { formatter }: ReportContext): Html {
  const { session, marks, pauses, printedEvents, listedEventCount } = report;
  const { t, formatDb, formatDuration, formatTimeWithSeconds } = formatter;
  const title = t('detail:events.title');
  if (printedEvents.length === 0)
    return renderSection(title, renderParagraph(t('detail:events.empty')));

  const clock = createSessionClock(session, pauses);
  const markNumbers = new Map(marks.map(({ id }, index) => [id, index + 1]));
  const omittedCount = listedEventCount - printedEvents.length;
  const columns: Column[] = [
    { heading: t('detail:metadata.time'), kind: 'label' },
    { heading: t('report:events.event'), kind: 'label' },
    { heading: t('exposure:figure.duration'), kind: 'number' },
    { heading: t('bands:column.level'), kind: 'number' },
    { heading: t('exposure:field.notes'), kind: 'wideText' },
  ];

  function listCells(event: SessionEvent): HtmlContent[] {
    const durationSec = getEventDurationSec(event);
    const markNumber = markNumbers.get(event.id);
    return [
      formatTimeWithSeconds(clock.getEventEpochMs(event), session.utcOffsetMin),
      markNumber === undefined
        ? t(`exposure:event.${event.type}`)
        : renderTonedText(t('detail:events.markNumber', { number: markNumber }), 'neutral'),
      durationSec !== null && formatDuration(durationSec),
      event.levelDb !== null && formatDb(event.levelDb),
      event.note,
    ];
  }

  return renderSection(
    `${title} · ${t('exposure:breachCount', { count: session.breachCount })}`,
    [
      renderTable(columns, printedEvents.map(listCells)),
      omittedCount > 0 && renderNote(t('report:events.omitted', { count: omittedCount })),
    ],
    { isBreakable: true },
  );
}
