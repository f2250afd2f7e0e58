import { readFile } from 'node:fs/promises';
import { buildInvoice, invoiceHtml, type Attachment } from '@detention/core';
import { aDetail, aUser } from '@detention/core/testing';
import { aPhoto, okBody, uploadFile } from '@detention/server/testing';
import { pdfPages } from '../server/test/mail/inbox';
import { expect, test, type App } from './support';
import { onDay, openFinishedStop } from './support/invoicing';

const preview = (app: App) => app.testId('Invoice preview');
const printedPage = (app: App) => app.page.frameLocator('iframe[title="Invoice preview"]').locator('body');

async function downloadFrom(app: App, button: string) {
  const [download] = await Promise.all([app.page.waitForEvent('download', { timeout: 60_000 }), app.tap(button)]);
  return { name: download.suggestedFilename(), pages: await pdfPages(await readFile(await download.path())) };
}

test('the load number is asked for at its field, and the preview needs no signal', async ({ app, driver }) => {
  await openFinishedStop(app, driver, aDetail(undefined, { loadNo: '' }));
  await app.setSignal(false);
  await app.tap('Preview invoice');
  await app.sees('Enter the load number to invoice.');
  await app.shot('no-load-number');
  await app.field('Load number').fill(' 77-A ');
  await app.tap('Save load number');
  await expect(preview(app)).toContainText('Load 77-A');
  await expect(preview(app)).toContainText('Total due$225.00');
  await app.shot('preview');
  await app.tap(/^3 weak points/);
  await app.sees('Brokers ask for in and out times on it.');
  await app.shot('checklist');

  await app.setSignal(true);
  const { name, pages } = await downloadFrom(app, 'Export');
  expect(name).toMatch(/^Detention-DP-.*-load-77-A\.pdf$/);
  expect(pages).toEqual([expect.stringMatching(/Load 77-A.*Total due \$225\.00/)]);
  expect(okBody(await driver.get('/me')).firstInvoiceSentAt).toBeNull();
});

test('after sharing, a free driver is warned that saying "sent" ends the trial, and gets a claim', async ({
  app,
  driver,
}) => {
  await openFinishedStop(app, driver);
  await app.tap('Preview invoice');
  await downloadFrom(app, 'Share');
  await app.sees('Did you send it to Example Freight?');
  await app.sees('ends the free trial of auto-detect and dock reminders');
  await app.shot('did-you-send');
  await app.tap('Yes, I sent it');
  await app.sees('You sent the invoice');
  await app.shot('self-sent');
  await expect.poll(async () => okBody(await driver.get('/me')).firstInvoiceSentAt).not.toBeNull();
});

test('an ELD log needs Pro, and is then listed on the invoice with the BOL photo', async ({ app, driver }) => {
  const { stop } = await openFinishedStop(app, driver);
  okBody(await uploadFile(driver, { stopId: stop.id }));
  await app.tap('Attach ELD log');
  await app.tap(/^Subscribe/);
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose a PDF')]);
  const { bytes } = await driver.get(`/stops/${stop.id}/invoice.pdf`);
  await chooser.setFiles({ name: 'log.pdf', mimeType: 'application/pdf', buffer: bytes });
  await app.button('ELD log PDF · Uploaded').scrollIntoViewIfNeeded();
  await app.shot('eld');

  await app.tap('Preview invoice');
  await app.page.getByRole('radio', { name: 'Printed page' }).click();
  await expect(printedPage(app).getByRole('img', { name: 'BOL photo' })).toBeAttached();
  const { pages } = await downloadFrom(app, 'Export');
  expect(pages).toHaveLength(2);
  const link = /ELD log (\S+)/.exec(pages[0])![1];
  expect((await fetch(link)).headers.get('content-type')).toBe('application/pdf');
});

test("a browser engine prints the same pages as the server, each with the load's number", async ({ page }) => {
  const attachments = Array.from({ length: 20 }, (_, index) => ({
    id: `${index}`,
    kind: 'bol',
    linkToken: `t${index}`,
  }));
  const detail = { ...aDetail(), attachments: attachments as Attachment[] };
  const photo = `data:image/jpeg;base64,${(await aPhoto()).toString('base64')}`;
  const invoice = buildInvoice(detail, aUser(), { serverUrl: 'https://pay.example', nowMs: onDay(0) });
  await page.setContent(invoiceHtml(invoice, { photos: Object.fromEntries(attachments.map(({ id }) => [id, photo])) }));
  const pages = await pdfPages(await page.pdf({ preferCSSPageSize: true }));
  expect(pages).toEqual(Array.from({ length: 22 }, () => expect.stringContaining('Load 48213')));
  expect(pages[0]).toContain('Total due $225.00');
});
