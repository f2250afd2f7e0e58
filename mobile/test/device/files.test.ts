import { disk, fakeFileSystem } from './support/fake-files';
import { natives } from './support/native-modules';
import { startProcess } from './support/process';
import { phone, switchOn } from './support/phone';

const imagePicker = natives['expo-image-picker'];
const { getDocumentAsync } = natives['expo-document-picker'];
const { Directory, File, Paths } = fakeFileSystem;
const PHOTO = { id: 'photo-1', mime: 'image/jpeg' as const };

function picked(contents: string, fields = {}) {
  const uri = `file:///Caches/picked-${disk.size}`;
  disk.set(uri, contents);
  return { canceled: false, assets: [{ uri, name: 'picked', ...fields }] };
}

let device: ReturnType<typeof startProcess>;
beforeEach(() => {
  switchOn('ios');
  disk.clear();
  device = startProcess();
});

describe('picking', () => {
  it('turns a large HEIC with no stated size or type into a JPEG of six megapixels', async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(picked('heic 8000x6000'));
    const [photo] = await device.pickers.pickPhotos('gallery', 3);
    expect([disk.get(photo.uri), photo.mime, photo.sizeBytes]).toEqual(['jpeg 2828x2121', 'image/jpeg', 14]);
  });

  it('leaves a long screenshot its width, and a PDF as it is', async () => {
    getDocumentAsync.mockResolvedValueOnce(picked('png 1080x5000', { mimeType: 'image/png' }));
    expect(disk.get((await device.pickers.pickDocument())[0].uri)).toBe('jpeg 1080x5000');
    getDocumentAsync.mockResolvedValueOnce(picked('%PDF', { name: 'LOG.PDF', size: 4 }));
    expect(await device.pickers.pickDocument()).toMatchObject([{ mime: 'application/pdf', sizeBytes: 4 }]);
  });

  it('gives nothing when the driver backs out', async () => {
    imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect([await device.pickers.pickPhotos('camera', 1), await device.pickers.pickDocument()]).toEqual([[], []]);
  });

  it('says what to do about a refused camera or a file that is no photo, and keeps the rest', async () => {
    phone.refuses = ['camera'];
    await expect(device.pickers.pickPhotos('camera', 1)).rejects.toThrow('Allow it in Settings');
    const assets = ['plain text', 'jpeg 100x100'].flatMap((contents) => picked(contents).assets);
    imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
    expect(await device.pickers.pickPhotos('gallery', 2)).toMatchObject([
      { message: expect.stringContaining('Try a JPEG, PNG or PDF') },
      { mime: 'image/jpeg' },
    ]);
  });

  it('recovers the photo that Android killed the app for', async () => {
    imagePicker.getPendingResultAsync.mockResolvedValueOnce(picked('jpeg 100x100'));
    expect(await device.pickers.recoverPhotos()).toHaveLength(1);
    imagePicker.getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_FAILED', message: 'Failed' });
    expect(await device.pickers.recoverPhotos()).toEqual([]);
  });
});

describe('a kept file', () => {
  it('outlives the cache, and an update that moves the app', async () => {
    await device.files.keep(PHOTO, { ...picked('jpeg 100x100').assets[0], mime: PHOTO.mime, sizeBytes: 12 });
    const kept = [...disk].filter(([uri]) => !uri.startsWith(Paths.cache));
    disk.clear();
    for (const [uri, contents] of kept) disk.set(uri.replace('first-install', 'update'), contents);
    Paths.document = 'file:///update/Documents';

    const uri = 'file:///update/Documents/attachments/photo-1.jpg';
    expect(await device.files.uri(PHOTO)).toBe(uri);
    expect(String(await device.files.bytes(PHOTO))).toBe('jpeg 100x100');
    expect(await device.files.ids()).toEqual([PHOTO.id]);
    await device.files.remove(PHOTO);
    await device.files.remove(PHOTO);
    expect(await device.files.uri(PHOTO)).toBeNull();
  });

  it('goes with all the others', async () => {
    await device.files.keep(PHOTO, { ...picked('jpeg 100x100').assets[0], mime: PHOTO.mime, sizeBytes: 12 });
    await device.files.removeAll();
    expect(await device.files.ids()).toEqual([]);
  });

  it('is fetched and downsized for printing when another phone took it, and left out with no signal', async () => {
    expect(await device.files.printableDataUri(PHOTO, '/proof/x')).toBe('data:image/jpeg;base64,jpeg 730x1095');
    File.downloadFileAsync.mockRejectedValueOnce(new Error('offline'));
    expect(await device.files.printableDataUri(PHOTO, '/proof/x')).toBeNull();
  });
});

it('empties the cache of shared documents and fetched photos, past a file that will not go', async () => {
  disk.set(`${Paths.cache}/system-file`, '');
  await device.documents.outputCsv('share', 'report.csv', 'Findable Name');
  await device.files.printableDataUri(PHOTO, '/proof/x');
  expect(disk.size).toBe(3);
  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('No permission');
  });
  await device.files.clearCache();
  expect([...disk.keys()]).toEqual([`${Paths.cache}/system-file`]);
  expect(logged).toHaveBeenCalledTimes(1);
});

describe('a document', () => {
  const invoice = { fileName: 'DP-1234.pdf', html: async () => 'the invoice', fromServer: jest.fn() };

  it('is printed on the phone and shared under its own name, also a second time', async () => {
    await device.documents.outputPdf('share', invoice);
    await device.documents.outputPdf('share', invoice);
    const [uri, options] = natives['expo-sharing'].shareAsync.mock.lastCall;
    expect([uri, disk.get(uri), options.mimeType]).toEqual([
      'file:///Caches/DP-1234.pdf',
      'PDF of the invoice',
      'application/pdf',
    ]);
    expect(invoice.fromServer).not.toHaveBeenCalled();
  });

  it("is printed at one size, whatever the phone's font size", async () => {
    await device.documents.outputPdf('share', invoice);
    expect(natives['expo-print'].printToFileAsync.mock.lastCall![0]).toMatchObject({ textZoom: 100 });
  });

  it("is exported through Android's Save dialog, which tells of a failed copy", async () => {
    switchOn('android');
    const { documents } = startProcess();
    const { saveDocuments } = natives['@react-native-documents/picker'];
    saveDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    await documents.outputPdf('export', invoice);
    saveDocuments.mockResolvedValueOnce([{ uri: '', name: '', error: 'No data was copied to the destination file' }]);
    await expect(documents.outputPdf('export', invoice)).rejects.toThrow('could not be saved');
    expect(disk.has('content://downloads/DP-1234.pdf')).toBe(false);
    await documents.outputPdf('export', invoice);
    expect(disk.get('content://downloads/DP-1234.pdf')).toBe('PDF of the invoice');
  });

  it('is exported to the folder that the driver picks, and backing out is no error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
    await device.documents.outputCsv('export', 'tax.csv', 'a,b');
    expect(disk.has('content://downloads/tax.csv')).toBe(false);
    await device.documents.outputCsv('export', 'tax.csv', 'a,b');
    expect(disk.get('content://downloads/tax.csv')).toBe('a,b');
  });
});
