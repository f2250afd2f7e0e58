import { buildInvoice } from '@detention/core';
import { aDetail, aUser } from '@detention/core/testing';
import { getDocumentProxy } from 'unpdf';
import { expect, it } from 'vitest';
import { printInvoice } from '../../src/invoices/pdf';
import { pdfPages } from '../mail/inbox';

const print = (detail, user) =>
  printInvoice(buildInvoice(detail, aUser(user), { serverUrl: '', nowMs: Date.now() }), {});

it('prints names in other scripts, and embeds their fonts only then', async () => {
  const detail = aDetail(undefined, { loadNo: '货12', invoiceNote: 'ሰላም\nสมชาย\nדוד\nਸੰਧੂ\nمحمد' });
  detail.broker.name = '김철수';
  const pdf = await print(detail, { company: '顺丰物流' });
  const [page] = await pdfPages(pdf);
  for (const name of ['顺丰物流', '김철수', 'ሰላም', 'สมชาย', '货12·Page'])
    expect(page.replaceAll(' ', '')).toContain(name);
  for (const font of ['Hebrew', 'Gurmukhi', 'Arabic']) expect(pdf.toString('latin1')).toContain(`NotoSans${font}`);
  expect((await print(aDetail(), { company: 'Nguyễn Петров' })).toString('latin1')).not.toContain('Noto');
});

it('prints names of South India, Sri Lanka and Myanmar', async () => {
  const pdf = await print(aDetail(undefined, { invoiceNote: 'ಕೃಷ್ಣ\nജോസഫ്\nସୁରେଶ\nනිමල්\nအောင်' }), {});
  for (const font of ['Kannada', 'Malayalam', 'Oriya', 'Sinhala', 'Myanmar'])
    expect(pdf.toString('latin1')).toContain(`NotoSans${font}`);
});

/** The lines of page 1 that have Hebrew, from the top, each with its words as they stand from left to right. */
async function hebrewLines(pdf) {
  const page = await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1);
  const { items } = await page.getTextContent();
  const placed = items.map(({ str, transform: [, , , , x, y] }) => ({ str, x, y })).sort((a, b) => a.x - b.x);
  const heights = new Set(placed.flatMap(({ str, y }) => (/[א-ת]/.test(str) ? Math.round(y) : [])));
  return [...heights]
    .sort((a, b) => b - a)
    .map((height) =>
      placed
        .filter(({ y }) => Math.abs(y - height) < 2)
        // The reader turns a stretch of Hebrew words back into the order typed.
        .flatMap(({ str }) => (/[א-ת]/.test(str) ? str.split(' ').reverse() : str.split(' ')))
        .filter(Boolean),
    );
}

it('sets the words of a right-to-left name from the right, and a number among them from the left', async () => {
  const lines = await hebrewLines(await print(aDetail(undefined, { invoiceNote: 'Pay דוד 125 כהן now' }), {}));
  expect(lines.map((words) => words.slice(-5))).toEqual([['Pay', 'כהן', '125', 'דוד', 'now']]);
});

it('starts right-to-left text that wraps on its top line', async () => {
  const words = [...'אבגדהוז'].flatMap((first) => [...'כלמנסע'].map((second) => `${first}${second}שלום`));
  const lines = await hebrewLines(await print(aDetail(undefined, { invoiceNote: words.join(' ') }), {}));
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.flatMap((line) => line.filter((word) => /[א-ת]/.test(word)).reverse())).toEqual(words);
});
