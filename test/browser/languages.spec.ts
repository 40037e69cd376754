import { PDF_PATH } from '../../dev/server/pdfPath';
import { readPdfPages } from './support/labelImages';
import { expect, test } from './support/fixtures';
import { getButton, getCard } from './support/projectPages';
import { seedDemoJobs } from './tours/demoData';

test.use({ locale: 'de-DE' });

test('a German device gets German labels and reports, with German numbers and dates', async ({
  page,
  device,
  site,
  account,
}) => {
  await seedDemoJobs({ device, site, account, language: 'de' });
  await device.openSignedIn(account);
  await getCard(page, 'Laptop hinge repair').click();
  await getCard(page, 'Remove the hinge').click();

  await test.step('label', async () => {
    await getButton(page, /^Schritt 1,/).click();
    await getButton(page, 'QR-Etikett').click();
    expect(await device.receivePrintedHtml(getButton(page, 'Drucken'))).toContain('Schritt 1');
    await getButton(page, 'Zurück').click();
    await getButton(page, 'Zurück').click();
  });

  await test.step('report', async () => {
    await getButton(page, 'Weitere Aktionen').click();
    await getButton(page, 'Arbeitsbericht').click();
    const [request] = await Promise.all([
      page.waitForRequest(PDF_PATH),
      getButton(page, 'PDF erstellen').click(),
    ]);
    expect(request.postData()).toMatch(/<html lang=\\?"de\\?"/);
    const { bytes } = await device.receiveSharedFile(getButton(page, 'PDF teilen'));
    const text = (await readPdfPages(bytes)).map((pdfPage) => pdfPage.text).join('\n');
    expect(text).toMatch(/Arbeitsbericht/i);
    expect(text).toMatch(/0,35\sN·m/);
    expect(text).toMatch(/\d\.\s\p{L}+\.?\s\d{4}/u);
  });
});
