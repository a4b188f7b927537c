import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';

const configFile = path.join(ROOT_DIRECTORY, 'vite.config.mts');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** The page reaches the API on its own origin, so it needs no CORS. */
function createApiProxy(apiUrl: string) {
  const rewrite = (url: string) => url.replace(/^\/api/, '');
  return { '/api/': { target: apiUrl, rewrite } };
}

/** Serves the preview from source, with hot reloading. */
export async function startLivePreview(
  host: string,
  port: number,
  apiUrl: string,
): Promise<PreviewServer> {
  const vite = await import('vite');
  const server = await vite.createServer({
    configFile,
    logLevel: 'warn',
    server: { host, port, strictPort: true, proxy: createApiProxy(apiUrl) },
  });
  await server.listen();
  return { url: `http://${host}:${port}`, stop: () => server.close() };
}

/** Serves a one-time build of the app page, which later edits do not reload. */
export async function startBuiltPreview(
  apiUrl: string,
): Promise<PreviewServer> {
  const vite = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'naqous-preview-'));
  const port = await findFreePort();
  const config = { configFile, logLevel: 'error', build: { outDir } } as const;

  await vite.build(config);
  for (const name of ['fonts', 'geodata']) {
    const source = path.join(ROOT_DIRECTORY, 'assets', name);
    await symlink(source, path.join(outDir, name));
  }
  const server = await vite.preview({
    ...config,
    preview: {
      host: LOOPBACK_HOST,
      port,
      strictPort: true,
      proxy: createApiProxy(apiUrl),
    },
  });
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
