import { writeFileSync } from 'node:fs';
import { createSampleNetwork } from './createSampleNetwork';

const [outputFile] = process.argv.slice(2);
if (outputFile) {
  writeFileSync(outputFile, JSON.stringify(createSampleNetwork()));
} else {
  console.error('Usage: tsx dev/roads/main.ts OUTPUT_FILE.json');
  process.exitCode = 1;
}
