import { buildInvoice } from '@detention/core';
import { aDetail, aUser } from '@detention/core/testing';
import { expect, it } from 'vitest';
import { printInvoice } from '../../src/invoices/pdf';
import { assignFonts } from '../../src/invoices/text-runs';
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

it('sets the words of a right-to-left name from the right', () => {
  const node = { text: 'Pay דוד כהן now' };
  assignFonts(node);
  expect(node.text.map(({ text }) => text)).toEqual(['Pay ', 'כהן', ' ', 'דוד', ' now']);
});
