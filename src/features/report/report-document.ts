import type { Formatter } from '@/application/localization/formatter';
import type { Paper, PrintDocument } from '@/application/ports/export';
import { printColors, printTones } from '@/design-system/tokens';

import { html, type HtmlContent } from './html';
import { getPreviewWidthPx } from './paper';
import { createReportStyles } from './report-styles';

export type ReportContext = { formatter: Formatter; paper: Paper };

type ReportContent = {
  /** Such as "Noise screening report". */
  kind: string;
  title: string;
  /** Follows the masthead, which holds the disclaimer, and the title. */
  summary: HtmlContent;
  /** Starts on page 2, after any part of `summary` that did not fit on page 1. */
  details?: HtmlContent;
};

const MAX_REGULAR_TITLE_LENGTH = 56;

/** The shapes of assets/icon/logo.svg, in print colours. */
const LOGO = html`<svg width="32" height="34" viewBox="240 208 570 608">
  <path
    d="M284 252H506A260 260 0 0 1 506 772H284Z"
    fill="none"
    stroke="${printTones.primary.foreground}"
    stroke-width="88"
    stroke-linejoin="round"
  />
  <path d="M410 448v128M514 362v300M618 420v184" stroke="${printColors.text}" stroke-width="64" />
</svg>`;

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
            ${LOGO}
            <div><b>${t('appName')}</b>${kind}</div>
            <p class="note">${t('exposure:disclaimer.full')}</p>
          </header>
          <h1 class="${title.length > MAX_REGULAR_TITLE_LENGTH && 'compact'}">${title}</h1>
          ${summary}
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
