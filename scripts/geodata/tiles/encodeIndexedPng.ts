import { promisify } from 'node:util';
import { crc32, deflate } from 'node:zlib';
import type { Rgb } from './palette';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

function encodeUint32(value: number): Buffer {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** Returns the image data of a square PNG whose `indexes` are below 16. */
export function compressPixels(
  indexes: Uint8Array,
  size: number,
): Promise<Buffer> {
  // A scanline is its filter type, 0 (none), and then two pixels per byte.
  const scanlineLength = 1 + Math.ceil(size / 2);
  const scanlines = Buffer.alloc(scanlineLength * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column += 2) {
      const pixelOffset = row * size + column;
      const secondIndex = column + 1 < size ? indexes[pixelOffset + 1] : 0;
      scanlines[row * scanlineLength + 1 + column / 2] =
        indexes[pixelOffset] * 16 + secondIndex;
    }
  }
  return promisify(deflate)(scanlines);
}

/** The canvas library writes only true-colour PNG, which is several times larger. */
export function encodeIndexedPng(
  pixelData: Buffer,
  size: number,
  palette: Rgb[],
): Buffer {
  const header = Buffer.concat([
    encodeUint32(size),
    encodeUint32(size),
    Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]),
  ]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('PLTE', Buffer.from(palette.flat())),
    encodeChunk('IDAT', pixelData),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
