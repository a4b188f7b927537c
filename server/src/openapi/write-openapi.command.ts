import { readFile, writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { createDocument } from './create-document.js';

const DOCUMENT_URL = new URL('../../openapi.json', import.meta.url);

export function createWriteOpenApiCommand(): Command {
  return new Command('write-openapi')
    .description('write openapi.json from the controllers')
    .option('--check', 'write nothing, and fail if the file is stale')
    .action(async ({ check }: { check?: boolean }) => {
      const text = `${JSON.stringify(await createDocument(), null, 2)}\n`;
      if (!check) {
        await writeFile(DOCUMENT_URL, text);
      } else if ((await readFile(DOCUMENT_URL, 'utf8')) !== text) {
        throw new Error(
          'openapi.json is stale. Run "npm run generate:api" in the repository root.',
        );
      }
    });
}
