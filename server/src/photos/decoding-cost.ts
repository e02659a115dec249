/** Tells from its header alone whether a picture can be decoded in under 300 MB. */
import type { Metadata } from 'sharp';

/** The largest sensor that is sold as 50 megapixels. */
const MAX_PIXELS = 8192 * 6144;
const MAX_EDGE = 16_384;
const MAX_DECODED_BYTES = 240_000_000;
/** Measured: how many rows libvips holds while it shrinks a picture that streams through it. */
const ROWS_HELD = 1500;

const PROGRESSIVE_FRAME = 0xffc2;
const hasLength = (marker: number): boolean =>
  marker === 0xffc4 || (marker >= 0xffdb && marker < 0xffff);

/** Sharp says "4:2:0" of any sampling but the plainest, so the frame header has to be read. */
function hasQuarterSizeColour(jpeg: Buffer): boolean {
  for (let at = 2; at + 18 <= jpeg.length; at += 2 + jpeg.readUInt16BE(at + 2)) {
    const marker = jpeg.readUInt16BE(at);
    // Three components, each with an id, its sampling and a table.
    if (marker === PROGRESSIVE_FRAME)
      return /^03..22....11....11$/.test(jpeg.toString('hex', at + 9, at + 18));
    if (!hasLength(marker)) break;
  }
  return false;
}

/** An interlaced picture is held whole, and a progressive JPEG at two bytes a sample. */
function decodedBytes(file: Buffer, header: Metadata): number {
  const { format, width, height, channels, depth, isProgressive } = header;
  const rowBytes = width * channels * (depth === 'uchar' ? 1 : 2);
  if (!isProgressive) return rowBytes * ROWS_HELD;
  const copies = format === 'jpeg' && !hasQuarterSizeColour(file) ? 2 : 1;
  return rowBytes * (ROWS_HELD + height * copies);
}

export function isTooCostly(file: Buffer, header: Metadata): boolean {
  const { width, height } = header;
  return (
    Math.max(width, height) > MAX_EDGE ||
    width * height > MAX_PIXELS ||
    decodedBytes(file, header) > MAX_DECODED_BYTES
  );
}
