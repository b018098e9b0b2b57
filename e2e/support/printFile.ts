import { readFile } from 'node:fs/promises';

import type { Phone } from './Phone';

const A4_VIEWPORT = { width: 595, height: 842 };

/** Renders the HTML that the preview shares in place of a PDF, and returns the image's path. */
export async function printFile(phone: Phone, htmlPath: string): Promise<string> {
  const imagePath = `${htmlPath}.png`;
  const page = await phone.page.context().newPage();
  await page.setViewportSize(A4_VIEWPORT);
  await page.setContent(await readFile(htmlPath, 'utf8'));
  await page.screenshot({ path: imagePath, fullPage: true });
  await page.close();
  return imagePath;
}
