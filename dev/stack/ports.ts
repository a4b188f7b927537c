import { createServer, type AddressInfo } from 'node:net';
import { SetupError } from './SetupError';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `port`, releases it and resolves to the bound port. */
function probePort(host: string, port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const server = createServer().once('error', reject);
    server.listen(port, host, () => {
      const address = server.address() as AddressInfo;
      server.close(() => resolve(address.port));
    });
  });
}

export function findFreePort(): Promise<number> {
  return probePort(LOOPBACK_HOST, 0);
}

/** `ports` maps the environment variable that sets a port to its value. */
export async function assertPortsFree(
  host: string,
  ports: Record<string, number>,
): Promise<void> {
  for (const [variable, port] of Object.entries(ports)) {
    await probePort(host, port).catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is in use. Stop the process that listens on it, or set ${variable}.`
          : `Cannot listen on ${host}:${port} (${error.code}). Check HOST and ${variable}.`,
      );
    });
  }
}
