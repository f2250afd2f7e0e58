export interface JpegSize {
  /** A budget of pixels and not a longest side, so that a long ELD screenshot stays legible. */
  maxPixels: number;
  quality: number;
}

/** About 250 dots per inch on a Letter-size BOL. */
export const FOR_KEEPING: JpegSize = { maxPixels: 6_000_000, quality: 0.8 };
export const FOR_PRINTING: JpegSize = { maxPixels: 800_000, quality: 0.7 };

interface Dimensions {
  width: number;
  height: number;
}

export function fitWithin({ width, height }: Dimensions, { maxPixels }: JpegSize): Dimensions {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
