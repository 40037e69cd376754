import { chromium } from '@playwright/test';
import express from 'express';
import { z } from 'zod';
import { findChromium } from './chromium';
import { PDF_PATH } from './pdfPath';

const requestSchema = z.object({ html: z.string() });

/** The page runs no script and loads nothing. */
export async function printToPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/** Accepts only JSON, which a page on another origin cannot send without a preflight request. */
export const pdfRouter = express
  .Router()
  .post(PDF_PATH, express.json({ limit: '20mb' }), async (request, response) => {
    response.type('pdf').send(await printToPdf(requestSchema.parse(request.body).html));
  });
