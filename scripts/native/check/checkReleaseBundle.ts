import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findForbiddenSources } from './findForbiddenSources';
import { runReactNative, type PlatformName } from './runReactNative';

const MAX_BUNDLE_BYTES = 3_500_000;
/** A reserved domain: this bundle is only inspected. */
const API_URL = 'https://api.naqous.example';

function getHermescPath(): string {
  const packageFile = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native')],
  });
  const binaryDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(
    path.dirname(packageFile),
    'hermesc',
    binaryDirectory,
    'hermesc',
  );
}

export function checkReleaseBundle(
  platform: PlatformName,
  outputDirectory: string,
): { javaScriptBytes: number; bytecodeBytes: number } {
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      '--entry-file=index.js',
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${sourceMapFile}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { API_URL },
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapFile, 'utf8'),
  );
  assert(
    sources.includes(path.resolve('App.tsx')),
    `The ${platform} source map does not list App.tsx`,
  );
  const forbiddenSources = findForbiddenSources(sources, process.cwd());
  assert(
    forbiddenSources.length === 0,
    `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
  );
  assert(
    readFileSync(bundleFile, 'utf8').includes(API_URL),
    `API_URL is missing from the ${platform} bundle`,
  );

  const javaScriptBytes = statSync(bundleFile).size;
  assert(
    javaScriptBytes <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${javaScriptBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );

  execFileSync(getHermescPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return { javaScriptBytes, bytecodeBytes: statSync(bytecodeFile).size };
}
