// Gradle and Xcode run this file with plain Node before they bundle a release.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

const MANIFEST_FILE = path.resolve(
  __dirname,
  '../../assets/geodata/manifest.json',
);

/** Returns one message for each setting that a release cannot ship with. */
function findReleaseErrors({ apiUrl, geodataSource }) {
  const errors = [];
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    errors.push(`API_URL must be an https:// URL, received "${apiUrl}"`);
  }
  if (geodataSource !== 'extract') {
    errors.push(
      `Geodata must come from an extract, found "${geodataSource}". Set OSM_FILE and run npm run build:geodata`,
    );
  }
  return errors;
}

if (require.main === module) {
  const errors = findReleaseErrors({
    apiUrl: process.env.API_URL ?? '',
    geodataSource: existsSync(MANIFEST_FILE)
      ? JSON.parse(readFileSync(MANIFEST_FILE, 'utf8')).source
      : 'none',
  });
  // Xcode lists the lines that start with "error:" as build errors.
  errors.forEach(message => console.error(`error: ${message}`));
  process.exitCode = errors.length > 0 ? 1 : 0;
}

module.exports = { findReleaseErrors };
