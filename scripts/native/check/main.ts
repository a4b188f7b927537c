import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { GAZETTEER_FILE } from '../../geodata/paths';
import { checkAutolinking, checkCodegen } from './checkLinking';
import { checkReleaseBundle } from './checkReleaseBundle';
import { PLATFORMS, type PlatformName } from './runReactNative';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkPlatform(platform: PlatformName): void {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), `naqous-${platform}-`),
  );
  try {
    console.log(
      `${platform}: ${checkAutolinking(platform)} libraries autolinked`,
    );
    console.log(
      `${platform}: codegen ran for ${checkCodegen(platform, outputDirectory)} libraries`,
    );
    const { javaScriptBytes, bytecodeBytes } = checkReleaseBundle(
      platform,
      outputDirectory,
    );
    console.log(
      `${platform}: ${formatMegabytes(javaScriptBytes)} of JavaScript, ${formatMegabytes(bytecodeBytes)} of bytecode, no development code`,
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

if (existsSync(GAZETTEER_FILE)) {
  PLATFORMS.forEach(checkPlatform);
} else {
  console.error(`${GAZETTEER_FILE} is missing. Run npm run build:geodata`);
  process.exitCode = 1;
}
