import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents, OutputAction } from '../ports';
import { saveAs } from './save-as';

const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
// Half an inch. iOS takes this, and Android the page's own `@page` rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
// Android would otherwise print at the phone's font size.
const FULL_SIZE = 100;

async function handOver(action: OutputAction, file: File, type: typeof PDF): Promise<void> {
  if (action === 'share') return shareAsync(file.uri, { ...type, dialogTitle: file.name });
  await saveAs(file, type.mimeType).catch((error: { code?: string }) => {
    if (!/CANCEL/.test(String(error.code))) throw error;
  });
}

export const documents: Documents = {
  async outputPdf(action, source) {
    const { uri } = await printToFileAsync({ html: await source.html(), margins: MARGINS, textZoom: FULL_SIZE });
    // The printed file has a random name, which is what the broker would see.
    const named = new File(Paths.cache, source.fileName);
    await new File(uri).move(named, { overwrite: true });
    await handOver(action, named, PDF);
  },
  async outputCsv(action, fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await handOver(action, file, CSV);
  },
};
