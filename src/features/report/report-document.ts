import type { Formatter } from '@/application/localization/formatter';
import type { Paper, PrintDocument } from '@/application/ports/export';

import { html, type HtmlContent } from './html';
import { getPreviewWidthPx } from './paper';
import { createReportStyles } from './report-styles';

export type ReportContext = { formatter: Formatter; paper: Paper };

type ReportContent = {
  /** Such as "Noise screening report". */
  kind: string;
  title: string;
  /** Follows the title on page 1. The disclaimer closes it. */
  summary: HtmlContent;
  /** Starts on a new page and continues over as many as it needs. */
  details?: HtmlContent;
};

/** The page shell of every PDF. Its content security policy blocks scripts and all requests. */
export function renderDocument(
  { kind, title, summary, details }: ReportContent,
  { formatter: { language, t }, paper }: ReportContext,
): PrintDocument {
  const markup = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=${getPreviewWidthPx(paper)}" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${title}</title>
        <style>
          ${createReportStyles(paper)}
        </style>
      </head>
      <body>
        <div class="page">
          <header class="masthead">
            <b>${t('appName')}</b>
            <span class="kind">${kind}</span>
            <span class="note">${t('exposure:disclaimer.short')}</span>
          </header>
          <h1>${title}</h1>
          ${summary}
          <footer class="disclaimer note">${t('exposure:disclaimer.full')}</footer>
        </div>
        ${
          details &&
          html`<div class="page">
            <header class="running-header note">${kind} · ${title}</header>
            ${details}
          </div>`
        }
      </body>
    </html>`;
  return { html: markup.toString(), paper };
}
