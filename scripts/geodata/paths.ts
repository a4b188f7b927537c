import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const APP_GEODATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/geodata');
export const TILE_DIRECTORY = path.join(APP_GEODATA_DIRECTORY, 'tiles');
export const GAZETTEER_FILE = path.join(
  APP_GEODATA_DIRECTORY,
  'gazetteer.json',
);
export const MANIFEST_FILE = path.join(APP_GEODATA_DIRECTORY, 'manifest.json');

const SERVER_GEODATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/geodata');
export const SAMPLE_ROADS_FILE = path.join(
  SERVER_GEODATA_DIRECTORY,
  'sample-roads.json',
);

export const OUTPUT_PATHS = [
  TILE_DIRECTORY,
  GAZETTEER_FILE,
  path.join(SERVER_GEODATA_DIRECTORY, 'gazetteer.json'),
  path.join(SERVER_GEODATA_DIRECTORY, 'road-graph.bin'),
];
