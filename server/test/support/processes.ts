import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../src/settings/parse-environment.js';

const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
const CLI_PATH = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));
const POLL_INTERVAL_MS = 50;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  getOutput(): string;
  /** Sends `signal` and resolves when the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface CliResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs the compiled CLI, so `npm run build` comes first. */
export function runCli(
  args: string[],
  environment: Environment,
): Promise<CliResult> {
  return new Promise(resolve => {
    const options = { env: { ...process.env, ...environment } };
    execFile(
      process.execPath,
      [CLI_PATH, ...args],
      options,
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? Number(error.code) : 0, stdout, stderr }),
    );
  });
}

/** Starts the compiled API on a loopback port and waits until it answers. */
export async function startServerProcess(
  environment: Environment,
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await findFreePort());
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: port },
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  let hasEnded = false;
  const end = once(child, 'close').then(() => (hasEnded = true));

  const url = `http://127.0.0.1:${port}`;
  while (!(await fetch(`${url}/health`).catch(() => null))) {
    if (hasEnded) {
      throw new Error(
        `The server exited with code ${child.exitCode}: ${output}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    url,
    child,
    getOutput: () => output,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await end;
    },
  };
}
