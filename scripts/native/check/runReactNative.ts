import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/** Returns the command's standard output. Throws, with its standard error, if it fails. */
export function runReactNative(
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync('npx', ['react-native', ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    stdio: 'pipe',
  });
}
