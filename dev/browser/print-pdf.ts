import type { Browser } from 'playwright-core';

import type { PrintDocument } from '@/application/ports/export';

/** Prints as Android's web view does: with Chromium, at the size and margins of the @page rule. */
export async function printPdf(browser: Browser, { html }: PrintDocument): Promise<Buffer> {
  await using page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.setContent(html);
  return await page.pdf({ preferCSSPageSize: true });
}
