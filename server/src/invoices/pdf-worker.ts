import { invoiceHtml, invoiceReference, PAPER, PAPER_COLORS, type Invoice, type InvoiceImages } from '@detention/core';
import htmlToPdfmake from 'html-to-pdfmake';
import { JSDOM } from 'jsdom';
import pdfmake from 'pdfmake';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces';
import { answerTasks } from '../helper-process';
import { loadFallbacks, ROBOTO } from './fonts';
import { orderLinesByDirection } from './line-order';
import { assignFonts } from './text-runs';

const RULE_WIDTH = 0.5;

const tableLayout = (padX: number, padY: number, ruleWidth: number): CustomTableLayout => ({
  hLineWidth: (index) => (index === 0 ? 0 : ruleWidth),
  hLineColor: () => PAPER_COLORS.rule,
  vLineWidth: () => 0,
  paddingLeft: () => padX,
  paddingRight: () => padX,
  paddingTop: () => padY,
  paddingBottom: () => padY,
});

pdfmake.setTableLayouts({ beside: tableLayout(0, 0, 0), ruled: tableLayout(PAPER.cellX, PAPER.cellY, RULE_WIDTH) });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(ROBOTO).includes(path));
orderLinesByDirection();

const { window } = new JSDOM('');

async function renderPdf({ invoice, images }: { invoice: Invoice; images: InvoiceImages }): Promise<Uint8Array> {
  const [html, title] = [invoiceHtml(invoice, images), invoiceReference(invoice)];
  const content = htmlToPdfmake(html, { window, defaultStyles: { table: null, th: null, a: null } });
  const footer = { text: title };
  pdfmake.setFonts({ Roboto: ROBOTO, ...(await loadFallbacks(assignFonts([content, footer]))) });
  return pdfmake
    .createPdf({
      info: { title, creator: 'Detention Pay' },
      pageSize: 'LETTER',
      pageMargins: PAPER.margin,
      // pdfmake multiplies the font's own line, which for Roboto is 1.17 of its size.
      defaultStyle: { fontSize: PAPER.fontSize, lineHeight: PAPER.lineHeight / 1.17, color: PAPER_COLORS.ink },
      content: content as Content,
      footer: (page, pages) => ({
        text: [structuredClone(footer), ` · Page ${page} of ${pages}`],
        margin: [PAPER.margin, 8],
        alignment: 'right',
        fontSize: 7.5,
        color: PAPER_COLORS.muted,
      }),
    })
    .getBuffer();
}

answerTasks(renderPdf);
