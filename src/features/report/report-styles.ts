import type { Paper } from '@/application/ports/export';
import { colors, printColors, printTones } from '@/design-system/tokens';

import { css, type Html } from './html';
import { getContentHeightPx, getContentWidthPx, PREVIEW_GUTTER_PX } from './paper';
import { RESULT_STYLES, TABLE_STYLES } from './result-styles';

export const COLUMN_GAP_PX = 24;

const { background, surface, hairline, text, textSecondary } = printColors;

/**
 * A page has a fixed width, so the preview and both platforms break lines alike: WebKit prints
 * CSS pixels larger than Chromium does, and shrinks content of this width back to fit.
 */
function createPageStyles(paper: Paper): Html {
  const { widthPt, heightPt, marginPt } = paper;
  return css`
    @page {
      size: ${widthPt}pt ${heightPt}pt;
      margin: ${marginPt}pt;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        font: 9px sans-serif;
        color: ${textSecondary};
      }
    }
    /* iOS takes its margins from the print options, and must not add these to them. */
    @supports (-webkit-touch-callout: none) {
      @page {
        margin: 0;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    html {
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    body {
      font:
        11.5px/1.4 -apple-system,
        Roboto,
        'Helvetica Neue',
        Arial,
        sans-serif;
      font-variant-numeric: tabular-nums;
      color: ${text};
      overflow-wrap: anywhere;
    }
    :lang(ko) {
      word-break: keep-all;
    }
    .page {
      box-sizing: content-box;
      width: ${getContentWidthPx(paper)}px;
    }
    /* Unlike a forced break, this wastes no page after a summary that overflows. */
    .page:not(:last-child) {
      min-height: ${getContentHeightPx(paper) - 12}px;
    }
    .page > * + * {
      margin-top: 18px;
    }
    @media screen {
      html {
        background: ${colors.background};
        scrollbar-width: none;
      }
      .page {
        min-height: ${getContentHeightPx(paper)}px;
        margin: 0 auto ${PREVIEW_GUTTER_PX}px;
        padding: ${marginPt}pt;
        background: ${background};
      }
    }
  `;
}

const TONE_STYLES = Object.entries(printTones).map(
  ([tone, { foreground, tint }]) => css`
    .${tone} {
      --tone: ${foreground};
      --tint: ${tone === 'neutral' ? surface : tint};
    }
  `,
);

const TEXT_STYLES = css`
  h1 {
    font-size: 23px;
    line-height: 1.2;
    font-weight: 800;
    letter-spacing: -0.4px;
  }
  h1.compact {
    font-size: 17px;
  }
  h2 {
    padding-bottom: 4px;
    border-bottom: 1px solid ${text};
    font-size: 13px;
    font-weight: 700;
    page-break-after: avoid;
  }
  section,
  tr,
  li,
  svg,
  .verdict,
  .signature {
    page-break-inside: avoid;
  }
  section.breakable {
    page-break-inside: auto;
  }
  section > * + * {
    margin-top: 7px;
  }
  section > h2 + table,
  section > h2 + .figures {
    margin-top: 0;
  }
  ul {
    padding-left: 16px;
  }
  li + li {
    margin-top: 3px;
  }
  p {
    white-space: pre-line;
  }
  dt,
  .note,
  .label {
    font-size: 10px;
    color: ${textSecondary};
  }
  .toned {
    color: var(--tone);
    font-weight: 700;
  }
  svg {
    display: block;
  }
`;

const LAYOUT_STYLES = css`
  .masthead {
    display: flex;
    align-items: center;
    padding-bottom: 8px;
    border-bottom: 2px solid ${text};
  }
  .masthead > div {
    flex: 1;
    margin: 0 24px 0 9px;
    line-height: 1.2;
  }
  .masthead b {
    display: block;
    font-size: 17px;
    font-weight: 800;
    letter-spacing: -0.3px;
  }
  .masthead .note {
    width: 54%;
    font-size: 9.5px;
    line-height: 1.3;
    text-align: right;
  }
  .running-header {
    page-break-inside: avoid;
    page-break-after: avoid;
    padding: 8px 0 6px;
    border-bottom: 1px solid ${hairline};
  }
  .columns {
    display: flex;
    gap: ${COLUMN_GAP_PX}px;
    page-break-inside: avoid;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .fields {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 8px 16px;
  }
  .fields dd {
    font-weight: 600;
  }
  .fields.compact {
    grid-template-columns: 1fr 1fr;
    gap: 4px 16px;
    font-size: 9.5px;
    line-height: 1.25;
  }
  .fields.compact dt,
  .fields.compact dd {
    display: inline;
    font-size: inherit;
  }
  .signature {
    display: flex;
    gap: 24px;
    padding-top: 34px;
  }
  .signature > * {
    flex: 1;
    padding-top: 3px;
    border-top: 1px solid ${text};
  }
  .signature > :first-child {
    flex: 2;
  }
`;

export function createReportStyles(paper: Paper): Html {
  return css`
    ${[createPageStyles(paper), TONE_STYLES, TEXT_STYLES, LAYOUT_STYLES, RESULT_STYLES, TABLE_STYLES]}
  `;
}
