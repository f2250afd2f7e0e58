import { MINUTE_MS } from '@detention/core';
import type { Documents, OutputAction } from '../ports';

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

/** Most desktop browsers have no share sheet, and any browser refuses one long after the tap. */
async function handOver(action: OutputAction, file: File): Promise<void> {
  if (action === 'export' || !navigator.canShare?.({ files: [file] })) return download(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') download(file);
  });
}

function openPrintDialog(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Page to print' });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

export const documents: Documents = {
  async outputPdf(action, source) {
    if (!source.fromServer) return openPrintDialog(await source.html());
    return handOver(action, new File([await source.fromServer()], source.fileName, { type: 'application/pdf' }));
  },
  outputCsv: (action, fileName, text) => handOver(action, new File([text], fileName, { type: 'text/csv' })),
};
