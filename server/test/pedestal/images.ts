import fs from 'node:fs';
import sharp from 'sharp';

export const bookPhoto = fs.readFileSync(new URL('book.jpg', import.meta.url));

/** Renders SVG `shapes` on a plain background. */
export function drawImage(shapes: string, { size = 640, background = '#f0ece4' } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background });
}

export function drawRectangle(x: number, y: number, width: number, height: number, fill = 'white') {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

export async function decodeImage(content: Buffer) {
  const { data, info } = await sharp(content)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Returns red, green, blue and alpha. */
export function getPixel({ data, width }: { data: Buffer; width: number }, x: number, y: number) {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 4)];
}

export function getAlpha({ data, width }: { data: Buffer; width: number }, x: number, y: number) {
  return data.readUInt8((y * width + x) * 4 + 3);
}
