import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../../dev/stack/SetupError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new SetupError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
