import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { ROOT_DIRECTORY } from './paths';
import { SetupError } from './SetupError';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 100;
const RETAINED_OUTPUT_LENGTH = 20_000;

const runningChildren = new Set<ChildProcess>();
process.on('exit', () => runningChildren.forEach(child => child.kill()));

interface ProcessOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Also forwards the output to this process's stdout. */
  isVerbose?: boolean;
}

export interface ManagedProcess {
  /** Resolves to the exit code, or to null after a signal. */
  exit: Promise<number | null>;
  getOutput(): string;
  stop(): Promise<void>;
}

function spawnProcess(
  [program, ...args]: string[],
  { cwd = ROOT_DIRECTORY, env, isVerbose = false }: ProcessOptions,
): ManagedProcess {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';

  function recordOutput(chunk: unknown): void {
    output = (output + String(chunk)).slice(-RETAINED_OUTPUT_LENGTH);
    if (isVerbose) {
      process.stdout.write(String(chunk));
    }
  }

  runningChildren.add(child);
  child.stdout.on('data', recordOutput);
  child.stderr.on('data', recordOutput);
  child.on('error', recordOutput);
  const exit = new Promise<number | null>(resolve => {
    child.on('close', exitCode => {
      runningChildren.delete(child);
      resolve(exitCode);
    });
  });

  return {
    exit,
    getOutput: () => output,
    async stop() {
      child.kill();
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exit;
      clearTimeout(timer);
    },
  };
}

/** Rejects with the command's output when its exit code is not 0. */
export async function runCommand(
  command: string[],
  options: ProcessOptions = {},
): Promise<void> {
  const child = spawnProcess(command, options);
  const exitCode = await child.exit;
  if (exitCode !== 0) {
    const output = options.isVerbose ? '' : `\n${child.getOutput()}`;
    throw new SetupError(
      `"${command.join(' ')}" exited with code ${exitCode}.${output}`,
    );
  }
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    () => true,
    () => false,
  );
}

/** Starts a server process and resolves once `readyUrl` responds. */
export async function startService(
  command: string[],
  readyUrl: string,
  options: ProcessOptions = {},
): Promise<ManagedProcess> {
  const child = spawnProcess(command, options);
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(readyUrl))) {
    const hasExited = await Promise.race([
      child.exit.then(() => true),
      sleep(POLL_INTERVAL_MS, false),
    ]);
    if (hasExited || Date.now() > deadlineMs) {
      await child.stop();
      throw new SetupError(
        `"${command.join(' ')}" did not start.\n${child.getOutput()}`,
      );
    }
  }
  return child;
}
