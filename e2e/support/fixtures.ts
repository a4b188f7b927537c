import { test as baseTest, expect } from '@playwright/test';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports';
import { startBuiltPreview } from '../../dev/stack/previewServer';
import { AppDriver } from './AppDriver';
import { buildBackend, startBackend, type Backend } from './startBackend';

const BUILD_TIMEOUT_MS = 900_000;

interface TestFixtures {
  /** Fails the test on an uncaught error in the page. */
  app: AppDriver;
  /** Started anew for each test that names it. Launch with `server: 'real'`. */
  backend: Backend;
}

interface WorkerFixtures {
  preview: { url: string; apiPort: number };
  backendBuild: void;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  preview: [
    async ({}, provide) => {
      const apiPort = await findFreePort();
      const server = await startBuiltPreview(
        `http://${LOOPBACK_HOST}:${apiPort}`,
      );
      await provide({ url: server.url, apiPort });
      await server.stop();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  backendBuild: [
    async ({}, provide) => provide(await buildBackend()),
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],
  app: async ({ page, preview }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppDriver(page, preview.url));
    expect(pageErrors).toEqual([]);
  },
  backend: async ({ preview, backendBuild: _backendBuild }, provide) => {
    const backend = await startBackend(preview.apiPort);
    await provide(backend);
    await backend.stop();
  },
});

export { expect };
