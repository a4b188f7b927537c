import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { runReactNative, type PlatformName } from './runReactNative';

interface AutolinkingConfig {
  project: Record<PlatformName, object | undefined>;
  dependencies: Record<
    string,
    { platforms: Record<PlatformName, object | null> } | undefined
  >;
}

/** React Native itself is linked by its Gradle plugin and its Podfile helper. */
const LIBRARY_NAMES = Object.keys(dependencies).filter(
  name => name !== 'react-native',
);

function getCodegenName(libraryName: string): string | undefined {
  const manifestFile = path.join('node_modules', libraryName, 'package.json');
  const { codegenConfig } = JSON.parse(readFileSync(manifestFile, 'utf8'));
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

/** Returns the number of native libraries. */
export function checkAutolinking(platform: PlatformName): number {
  const config: AutolinkingConfig = JSON.parse(
    runReactNative(['config', '--platform', platform]),
  );
  assert(config.project[platform], `Autolinking found no ${platform} project`);
  const nativeLibraries = LIBRARY_NAMES.filter(name =>
    existsSync(path.join('node_modules', name, 'android')),
  );
  for (const name of nativeLibraries) {
    assert(
      config.dependencies[name]?.platforms[platform],
      `${name} is not autolinked on ${platform}`,
    );
  }
  return nativeLibraries.length;
}

/** Returns the number of libraries with generated code. */
export function checkCodegen(
  platform: PlatformName,
  outputDirectory: string,
): number {
  runReactNative([
    'codegen',
    '--path',
    '.',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);
  const generatedFiles = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const codegenNames = LIBRARY_NAMES.flatMap(
    name => getCodegenName(name) ?? [],
  );
  for (const name of codegenNames) {
    assert(
      generatedFiles.some(file => file.includes(name)),
      `Codegen wrote nothing for ${name} on ${platform}`,
    );
  }
  return codegenNames.length;
}
