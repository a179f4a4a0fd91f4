import type { Translate } from '@/application/localization/create-i18n';
import type { Tone } from '@/design-system/tokens';
import { getStatusTone } from '@/features/common/results/status-tone';
import type { Figure } from '@/features/common/text/figures';
import type { VerdictText } from '@/features/common/text/verdict-text';

import { html, type Html, type HtmlContent } from './html';

/** A field without a value is omitted. */
export type Field = { label: string; value: string | null };

/** `number` aligns right. Only text columns wrap, so user text belongs in one. */
export type Column = { heading: string; kind?: 'text' | 'wideText' | 'label' | 'number' };

type PrintedFigure = Omit<Figure, 'value'> & { value: HtmlContent };

const MAX_REGULAR_FIELD_LENGTH = 48;
const CELL_CLASSES = { text: 'text', wideText: 'wide-text', label: 'label-cell', number: 'number' };

/** Stays on one page unless `isBreakable`, which suits a long table. */
export function renderSection(
  title: string,
  body: HtmlContent,
  { isBreakable = false } = {},
): Html {
  return html`<section class="${isBreakable && 'breakable'}">
    <h2>${title}</h2>
    ${body}
  </section>`;
}

/** Equal columns side by side. */
export function renderColumns(columns: readonly Html[]): Html {
  return html`<div class="columns">${columns.map((column) => html`<div>${column}</div>`)}</div>`;
}

export function renderParagraph(text: string): Html {
  return html`<p>${text}</p>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

export function renderTonedText(text: string, tone: Tone): Html {
  return html`<span class="toned ${tone}">${text}</span>`;
}

export function renderList(items: readonly string[]): Html {
  return html`<ul>
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}

export function hasLongField(fields: readonly Field[]): boolean {
  return fields.some(({ value }) => value !== null && value.length > MAX_REGULAR_FIELD_LENGTH);
}

/** The grid under a report's title. Long values switch it to a denser layout. */
export function renderFields(fields: readonly Field[]): Html {
  const items = fields.map(
    ({ label, value }) =>
      value !== null &&
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="fields ${hasLongField(fields) && 'compact'}">${items}</dl>`;
}

/** A two-column table of labels and values. */
export function renderKeyValues(fields: readonly Field[]): Html {
  const rows = fields.map(
    ({ label, value }) =>
      value !== null &&
      html`<tr>
        <th scope="row">${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** The heading row repeats on each page, and no row is split. */
export function renderTable(
  columns: readonly Column[],
  rows: readonly (readonly HtmlContent[])[],
): Html {
  const classes = columns.map(({ kind = 'text' }) => CELL_CLASSES[kind]);
  const headings = columns.map(
    ({ heading }, index) => html`<th class="${classes[index]}">${heading}</th>`,
  );
  const renderCell = (cell: HtmlContent, index: number) =>
    html`<td class="${classes[index]}">${cell}</td>`;
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map(renderCell)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function renderFigure({ label, value, unit }: PrintedFigure): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value} <small>${unit}</small></dd>
  </div>`;
}

export function renderFigures(figures: readonly PrintedFigure[], columnCount = 4): Html {
  return html`<dl class="figures" style="grid-template-columns: repeat(${columnCount}, 1fr)">
    ${figures.map(renderFigure)}
  </dl>`;
}

/** A tinted panel with the report's main finding and, optionally, the figure behind it. */
export function renderFinding(
  finding: { tone: Tone; title: string; advice?: string; reasons?: readonly string[] },
  figure?: Figure,
): Html {
  return html`<div class="verdict ${finding.tone}">
    <div class="finding">
      <div class="title">${finding.title}</div>
      <div class="advice">${finding.advice}</div>
      <div>${finding.reasons?.join(' ')}</div>
    </div>
    ${figure && html`<dl>${renderFigure(figure)}</dl>`}
  </div>`;
}

export function renderVerdict(verdict: VerdictText, figure: Figure): Html {
  return renderFinding({ ...verdict, tone: getStatusTone(verdict.status) }, figure);
}

/** A horizontal bar for a table cell. `sharePct` is within [0, 100]. */
export function renderShareBar(sharePct: number, tone: Tone): Html {
  return html`<span class="bar ${tone}"
    ><span style="width: ${sharePct.toFixed(1)}%"></span
  ></span>`;
}

export function renderSignature(t: Translate): Html {
  return html`<div class="signature note">
    <div>${t('report:signature')}</div>
    <div>${t('report:date')}</div>
  </div>`;
}
