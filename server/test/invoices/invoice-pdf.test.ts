import { aDetail } from '@detention/core/testing';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { PHOTO_BUDGET_BYTES } from '../../src/invoices/render';
import { pdfPages } from '../mail/inbox';
import { aPhoto, okBody, saveStop, startTestServer, uploadFile, type TestDriver, type TestServer } from '../support';

let server: TestServer;
let driver: TestDriver;
beforeAll(async () => {
  server = await startTestServer({ preload: false });
  driver = await server.signUp();
  await server.grantPro(driver);
});
afterAll(() => server.close());

const invoiceOf = (stopId: string) => driver.get(`/stops/${stopId}/invoice.pdf`);

it('is one page with the math, the map and the ELD log', async () => {
  const { stop } = await saveStop(driver);
  const eld = okBody(await uploadFile(driver, { stopId: stop.id, kind: 'eld' }));
  const { headers, bytes } = await invoiceOf(stop.id);
  expect(headers.get('content-type')).toBe('application/pdf');
  const pages = await pdfPages(bytes);
  expect(pages).toHaveLength(1);
  for (const part of ['− 120 min', 'Total due $225.00', '100 ft', `ELD log ${eld.remoteUrl}`]) {
    expect(pages[0]).toContain(part);
  }
});

it('never parts the proof from its title, however full the first page', async () => {
  for (const lines of [10, 12, 14, 16, 18]) {
    const { stop } = await saveStop(driver, aDetail(undefined, { invoiceNote: 'PO 4471\n'.repeat(lines) }));
    for (const kind of ['eld', 'eld', 'eld']) okBody(await uploadFile(driver, { stopId: stop.id, kind }));
    expect((await pdfPages((await invoiceOf(stop.id)).bytes)).at(-1)).toMatch(/PROOF ELD log 1 .*ELD log 3/);
  }
});

it("answers 422 with what is missing, and 404 for another's stop", async () => {
  const { stop } = await saveStop(driver, aDetail(undefined, { loadNo: '' }));
  expect(await invoiceOf(stop.id)).toMatchObject({ status: 422, body: { code: 'load_no_required', field: 'loadNo' } });
  expect((await (await server.signUp()).get(`/stops/${stop.id}/invoice.pdf`)).status).toBe(404);
});

it('fits 20 grainy photos in a mail, with the load number on every page', async () => {
  const { stop } = await saveStop(driver);
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const grainy = await sharp({ create: { width: 1200, height: 1600, channels: 3, background: 'gray', noise } })
    .jpeg()
    .toBuffer();
  expect(grainy.length * 20).toBeGreaterThan(2 * PHOTO_BUDGET_BYTES);
  // Each is cropped differently, since a PDF stores equal pictures once.
  for (let left = 0; left < 20; left++) {
    const photo = await sharp(grainy).extract({ left, top: 0, width: 1180, height: 1600 }).toBuffer();
    okBody(await uploadFile(driver, { stopId: stop.id }, photo));
  }

  const { bytes } = await invoiceOf(stop.id);
  const pages = await pdfPages(bytes);
  expect(bytes.length).toBeGreaterThan(PHOTO_BUDGET_BYTES / 3);
  expect(bytes.length).toBeLessThan(PHOTO_BUDGET_BYTES + 200_000);
  expect(pages.filter((page) => page.includes('Load 48213'))).toHaveLength(22);
  expect(pages[1].match(/\/proof\/[\w-]{22,}/g)).toHaveLength(20);
});

it('keeps the link of a photo that has rotted in storage, and prints the rest', async () => {
  const { stop } = await saveStop(driver);
  okBody(await uploadFile(driver, { stopId: stop.id }));
  okBody(await uploadFile(driver, { stopId: stop.id }, await aPhoto('png')));
  const { storage } = server.context;
  const { get } = storage;
  storage.get = async () => ((storage.get = get), Buffer.from('not a picture'));
  const pages = await pdfPages((await invoiceOf(stop.id)).bytes);
  expect(pages).toEqual([expect.stringMatching(/BOL photo 1.*BOL photo 2/), expect.stringContaining('BOL photo')]);
});
