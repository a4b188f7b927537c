import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement, OsmMember, OsmTags } from './osm.types.js';

type ParsedElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmMember[] }
);
type ParsedHeader = { type?: undefined };

const NO_TAGS: OsmTags = Object.freeze({});
const READ_BUFFER_BYTES = 1024 * 1024;

/** The parser throws on malformed input, which a stream does not catch. */
class PbfParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    callback: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

function toOsmElement(parsed: ParsedElement): OsmElement {
  const { id, tags = NO_TAGS } = parsed;
  switch (parsed.type) {
    case 'node':
      return { type: 'node', id, lat: parsed.lat, lon: parsed.lon, tags };
    case 'way':
      return { type: 'way', id, nodeIds: parsed.refs, tags };
    case 'relation':
      return { type: 'relation', id, members: parsed.members, tags };
  }
}

/** Streams an `.osm.pbf` file, calling `onElement` in file order. */
export async function readOsmElements(
  filePath: string,
  onElement: (element: OsmElement) => void,
): Promise<void> {
  const visitBlocks = async (
    blocks: AsyncIterable<(ParsedElement | ParsedHeader)[]>,
  ): Promise<void> => {
    for await (const block of blocks) {
      for (const parsed of block) {
        if (parsed.type) onElement(toOsmElement(parsed));
      }
    }
  };
  try {
    await pipeline(
      createReadStream(filePath, { highWaterMark: READ_BUFFER_BYTES }),
      new PbfParser(),
      visitBlocks,
    );
  } catch (error) {
    throw new Error(
      `Cannot read "${filePath}" as an OpenStreetMap PBF file: ${(error as Error).message}`,
      { cause: error },
    );
  }
}
