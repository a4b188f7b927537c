import path from 'node:path';

const FORBIDDEN_PATTERNS = [
  /^(dev|test|e2e|scripts|benchmarks|server)\//,
  /^(src|domain)\/(.*\/)?(__tests__|test)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

/** Returns the source-map entries that are development or browser code, relative to `rootDirectory`. */
export function findForbiddenSources(
  sources: string[],
  rootDirectory: string,
): string[] {
  return sources
    .map(source =>
      path.relative(rootDirectory, path.resolve(rootDirectory, source)),
    )
    .filter(source => FORBIDDEN_PATTERNS.some(pattern => pattern.test(source)));
}
