import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Deserializer, Serializer } from 'node:v8';
import type { RoadNetwork } from './road-network.js';

const FILE_NAME = 'road-graph.bin';
/** Increment when the shape or meaning of `RoadNetwork` changes. */
const FORMAT_VERSION = 1;

interface RoadNetworkFile {
  formatVersion: number;
  network: RoadNetwork;
}

// Unlike `v8.serialize`, the base classes give each typed array a buffer of its
// own. The R-tree needs that alignment, and a worker copies whole buffers.
function serialize(file: RoadNetworkFile): Buffer {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(file);
  return serializer.releaseBuffer();
}

function deserialize(bytes: Buffer): RoadNetworkFile {
  const deserializer = new Deserializer(bytes);
  deserializer.readHeader();
  return deserializer.readValue() as RoadNetworkFile;
}

/** Replaces the file atomically and returns its path. */
export async function writeRoadNetwork(
  directory: string,
  network: RoadNetwork,
): Promise<string> {
  const filePath = join(directory, FILE_NAME);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  const file: RoadNetworkFile = { formatVersion: FORMAT_VERSION, network };
  await mkdir(directory, { recursive: true });
  await writeFile(temporaryPath, serialize(file));
  await rename(temporaryPath, filePath);
  return filePath;
}

export async function readRoadNetwork(directory: string): Promise<RoadNetwork> {
  const filePath = join(directory, FILE_NAME);
  try {
    const file = deserialize(await readFile(filePath));
    if (file.formatVersion !== FORMAT_VERSION) {
      throw new Error(`formatVersion is not ${FORMAT_VERSION}`);
    }
    return file.network;
  } catch (error) {
    throw new Error(
      `Cannot read the road graph "${filePath}" (${(error as Error).message}). Build it with "npm run build:geodata".`,
      { cause: error },
    );
  }
}
