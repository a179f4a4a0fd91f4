import type { Paper } from '@/application/ports/export';

const MARGIN_PT = 36;
const CSS_PIXELS_PER_POINT = 96 / 72;

/** The space around the pages in the preview. */
export const PREVIEW_GUTTER_PX = 24;

export const A4_PAPER: Paper = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
export const LETTER_PAPER: Paper = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };

/** From the paperSize entry of Unicode CLDR's supplemental measurement data. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER_PAPER : A4_PAPER;
}

export function getContentWidthPx({ widthPt, marginPt }: Paper): number {
  return Math.floor((widthPt - 2 * marginPt) * CSS_PIXELS_PER_POINT);
}

export function getContentHeightPx({ heightPt, marginPt }: Paper): number {
  return Math.floor((heightPt - 2 * marginPt) * CSS_PIXELS_PER_POINT);
}

export function getPreviewWidthPx({ widthPt }: Paper): number {
  return Math.ceil(widthPt * CSS_PIXELS_PER_POINT) + 2 * PREVIEW_GUTTER_PX;
}
