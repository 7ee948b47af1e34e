import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const BINARY_PATH = resolve('server/bin/lodeline');
const HEALTH_POLL_INTERVAL_MS = 50;

const executeFile = promisify(execFile);

/** Compiles the server. */
export const buildServer = () =>
  executeFile('go', ['build', '-o', BINARY_PATH, './cmd/lodeline'], { cwd: 'server' });

/**
 * Runs a `lodeline` command to its end.
 * @param {Record<string, string>} environment
 * @param {string[]} commandArguments
 * @param {string} [input] Standard input.
 */
export const runCommand = (environment, commandArguments, input = '') => {
  const execution = executeFile(BINARY_PATH, commandArguments, {
    env: { ...process.env, ...environment },
  });
  execution.child.stdin.end(input);
  return execution;
};

const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );

/**
 * Starts `lodeline serve` and waits until it answers.
 * @param {Record<string, string>} environment
 * @param {number} logDescriptor The file descriptor that receives the server's log.
 * @param {string} [binaryPath]
 * @returns {Promise<{ url: string, exited: Promise<unknown>, stop: () => Promise<unknown> }>}
 */
export const startServer = async (environment, logDescriptor, binaryPath = BINARY_PATH) => {
  const url = `http://${environment.LISTEN_ADDRESS.replace(/^(0\.0\.0\.0)?:/, '127.0.0.1:')}`;
  if (await isHealthy(url)) {
    throw new Error(`A server already answers at ${url}: stop it, or set LISTEN_ADDRESS.`);
  }

  const child = spawn(binaryPath, ['serve'], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  const exited = once(child, 'exit');
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) {
      throw new Error(`lodeline serve exited with code ${child.exitCode}; see its log.`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  const stop = () => {
    child.kill();
    return exited;
  };
  return { url, exited, stop };
};
