import { sumDurationsSec } from '@/domain/exposure/dose';
import { getStandard } from '@/domain/exposure/standard';
import { classifyLevel, VERDICTS } from '@/domain/exposure/verdict';

import { type Html, html } from './html';
import type { SessionReport } from './load-session-report';
import type { ReportContext } from './report-document';
import { renderSection, renderShareBar, renderTable } from './report-parts';

/** The time spent below the action level, between it and the limit, and above the limit. */
export function renderLevelDistributionSection(
  { session, histogram }: SessionReport,
  { formatter }: ReportContext,
): Html {
  if (histogram === null) return html``;
  const { t, formatDuration, formatPct } = formatter;
  const standard = getStandard(session.standardId);
  const { actionDb, limitDb } = standard;
  const ranges = {
    ok: `< ${actionDb}`,
    action: actionDb === limitDb ? `= ${limitDb}` : `${actionDb}–${limitDb}`,
    overLimit: `> ${limitDb}`,
  };

  const rows = VERDICTS.map((tier) => {
    const durationSec = sumDurationsSec(
      histogram.filter(({ levelDb }) => classifyLevel(levelDb, standard) === tier),
    );
    const sharePct = (100 * durationSec) / session.durationSec;
    return [
      t(`report:distribution.${tier}`),
      ranges[tier],
      formatDuration(durationSec),
      formatPct(sharePct),
      renderShareBar(sharePct, tier),
    ];
  });

  return renderSection(
    t('report:distribution.title'),
    renderTable(
      [
        { heading: '' },
        { heading: t('units.dbA'), kind: 'label' },
        { heading: t('exposure:figure.duration'), kind: 'number' },
        { heading: t('report:distribution.share'), kind: 'number' },
        { heading: '' },
      ],
      rows,
    ),
  );
}
