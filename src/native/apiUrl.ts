import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Babel replaces `process.env.API_URL` with its value at build time. */
declare const process: { env: { API_URL?: string } };

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEVELOPMENT_API_PORT = 3000;

/** The development API runs on the machine that serves `bundleUrl`. */
export function getDevelopmentApiUrl(bundleUrl: string): string {
  const host =
    /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}

export function getApiUrl(): string {
  const configuredUrl = process.env.API_URL;
  if (configuredUrl) {
    return configuredUrl;
  }
  if (!__DEV__) {
    throw new Error('API_URL was not set when this release was bundled');
  }
  const sourceCode =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  return getDevelopmentApiUrl(sourceCode.getConstants().scriptURL);
}
