import { constants } from 'node:zlib';
import type { FastifyCompressOptions } from '@fastify/compress';

/** Each chunk costs a turn of the event loop; the default size is 16 kB. */
const CHUNK_SIZE_BYTES = 256 * 1024;

/**
 * For replies that are compressed once per request, so speed outweighs size.
 * Brotli's large window also finds the lists of ids that GET /staff/feast-gaps
 * repeats for each feast, which are too far apart for gzip.
 */
export const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  zlibOptions: { level: 2, chunkSize: CHUNK_SIZE_BYTES },
  brotliOptions: {
    params: { [constants.BROTLI_PARAM_QUALITY]: 3 },
    chunkSize: CHUNK_SIZE_BYTES,
  },
  // Request bodies are not decompressed: their limit counts the bytes received.
  globalDecompression: false,
};
