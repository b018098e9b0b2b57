import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

export interface ServerProcess {
  baseUrl: string;
  pid: number | undefined;
  /** Resolves with the exit code, or null if `signal` ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node.js with `nodeArguments` on a free loopback port and waits for the server to listen. */
export async function spawnServer(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ...nodeArguments], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const baseUrl = await new Promise<string>((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`Server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:\/\/[\d.:]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    baseUrl,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** Runs an entry point to completion. Rejects if its exit code is not 0. */
export function runCommand(nodeArguments: string[], environment: Record<string, string>) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ...nodeArguments], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment },
    timeout: 50_000,
  });
}
