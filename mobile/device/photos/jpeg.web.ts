import type { PickedFile } from '../ports';
import { fitWithin, FOR_KEEPING, FOR_PRINTING, type JpegSize } from './sizes';

/** expo-image-manipulator resizes in JavaScript here, and turns a transparent screenshot black. */
async function redraw(uri: string, size: JpegSize): Promise<HTMLCanvasElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), fitWithin(image, size));
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function toKeptJpeg(source: string): Promise<PickedFile> {
  const canvas = await redraw(source, FOR_KEEPING);
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', FOR_KEEPING.quality));
  if (!blob) throw new Error('The browser could not encode the photo.');
  return { uri: URL.createObjectURL(blob), mime: 'image/jpeg', sizeBytes: blob.size };
}

export async function toPrintableDataUri(source: string): Promise<string> {
  return (await redraw(source, FOR_PRINTING)).toDataURL('image/jpeg', FOR_PRINTING.quality);
}
