import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { aDetail, chicago } from '@detention/core/testing';
import { okBody, saveStop, type TestDriver } from '@detention/server/testing';
import { extractText } from 'unpdf';
import { expect, test, type App } from './support';

async function bill(driver: TestDriver, day: string, loadNo: string, payment?: { day: string; cents: number }) {
  const detail = aDetail(undefined, { loadNo, appointmentAt: null });
  const stamps = detail.stamps.map((stamp) => ({ ...stamp, at: day + stamp.at.slice(10) }));
  const { stop } = await saveStop(driver, { ...detail, stamps });
  const path = `/claims/${randomUUID()}`;
  okBody(await driver.put(path, { stopId: stop.id, to: 'ap@broker.example', selfSentAt: chicago('15:00', day) }));
  if (!payment) return;
  okBody(await driver.put(path, { status: 'paid', paidCents: payment.cents, closedAt: chicago('12:00', payment.day) }));
}

/** The print dialog is out of a test's reach, so the page that it was given is printed here. */
async function exportedPdfText({ page, tap }: App) {
  await tap('Export PDF');
  const printed = await page.context().newPage();
  await printed.setContent((await page.getByTitle('Page to print').last().getAttribute('srcdoc'))!);
  const { text } = await extractText(new Uint8Array(await printed.pdf()), { mergePages: true });
  await printed.close();
  return text;
}

test('a free driver reads and exports the weekly and tax reports with no signal', async ({ app, driver }) => {
  const { page } = app;
  await page.addInitScript(() => (window.print = () => undefined));
  await app.setTime(chicago('18:00'));
  await app.signIn(driver);
  await app.tab('Reports');
  await app.sees('Nothing billed yet');
  await app.shot('reports-empty');

  await bill(driver, '2026-10-20', 'A1', { day: '2026-11-25', cents: 22500 });
  await bill(driver, '2026-12-15', 'A2');
  await bill(driver, '2026-12-16', '=1+1', { day: '2027-01-04', cents: 20050 });
  await bill(driver, '2027-01-05', 'A4');
  await page.reload();
  await expect(app.testId('Billed')).toHaveText('$675.00');
  await app.setSignal(false);
  await page.reload();
  await app.sees('$225.00 billed this week');
  await app.sees('Nov 16, 2026 – Jan 10, 2027');
  await expect(page.getByRole('row').nth(1)).toHaveText('This week$225.00$200.50');
  await expect(app.testId('Paid')).toHaveText('$425.50');
  await app.shot('reports-weekly');
  await expect(page.getByRole('row', { name: 'Dec 14' })).toHaveText('Dec 14$450.00$0.00');
  expect(await exportedPdfText(app)).toMatch(/Nov 16, 2026 – Jan 10, 2027.*Paid\s+Jan 4 – Jan 10, 2027 1 180 /s);
  await app.tap('Earlier');
  await expect(app.testId('Billed')).toHaveText('$225.00');
  await expect(page.getByRole('row').last()).toHaveText(/^Oct 19/);
  await expect(app.button('Earlier')).toBeDisabled();

  await page.getByRole('radio', { name: 'Tax year' }).click();
  await expect(app.testId('Paid')).toHaveText('$200.50');
  await app.tap('Earlier');
  await app.sees('Tax year 2026');
  await app.shot('reports-tax');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export CSV')]);
  expect(download.suggestedFilename()).toBe('detention-tax-report-2026.csv');
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain(`"'=1+1",Example Freight,Joliet Cold Storage,paid,2026-12-16,2027-01-04,225.00,0.00\r\n`);
  expect(csv).toContain('Total,,,,,,,675.00,225.00\r\n');
  await page.getByRole('row', { name: 'Dec' }).scrollIntoViewIfNeeded();
  await app.shot('reports-table');

  const text = await exportedPdfText(app);
  expect(text).toMatch(/Detention tax report 2026\s+Example Hauling LLC/);
  expect(text).toMatch(/Total 3 540 \$675\.00 \$225\.00/);
});
