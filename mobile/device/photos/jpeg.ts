import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { PickedFile } from '../ports';
import { fitWithin, FOR_KEEPING, FOR_PRINTING, type JpegSize } from './sizes';

/** Drawing it anew turns it upright, converts HEIC and drops the EXIF data, with its position. */
async function redraw(uri: string, size: JpegSize, base64: boolean): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const fitted = await context.resize(fitWithin(original, size)).renderAsync();
  try {
    return await fitted.saveAsync({ format: SaveFormat.JPEG, compress: size.quality, base64 });
  } finally {
    // The bitmaps are native memory, which the garbage collector is in no hurry to free.
    for (const shared of [context, original, fitted]) shared.release();
  }
}

export async function toKeptJpeg(source: string): Promise<PickedFile> {
  const { uri } = await redraw(source, FOR_KEEPING, false);
  return { uri, mime: 'image/jpeg', sizeBytes: new File(uri).size };
}

export async function toPrintableDataUri(source: string): Promise<string> {
  const { uri, base64 } = await redraw(source, FOR_PRINTING, true);
  new File(uri).delete();
  return `data:image/jpeg;base64,${base64}`;
}
