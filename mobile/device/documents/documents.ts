import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents, OutputAction } from '../ports';

const PDF = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
// Half an inch. iOS takes this, and Android the page's own `@page` rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/CANCEL/.test(String((error as { code?: string }).code))) return null;
    throw error;
  }
}

async function handOver(action: OutputAction, file: File, type: typeof PDF): Promise<void> {
  if (action === 'share') return shareAsync(file.uri, { ...type, dialogTitle: file.name });
  const folder = await pickFolder();
  if (folder) await file.copy(folder, { overwrite: true });
}

export const documents: Documents = {
  async outputPdf(action, source) {
    const { uri } = await printToFileAsync({ html: await source.html(), margins: MARGINS });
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
