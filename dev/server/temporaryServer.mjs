import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, queryDatabase, replaceDatabaseName } from './database.mjs';
import { generateKeys, readEnvironment } from './environment.mjs';
import { buildServer, runCommand, startServer } from './process.mjs';

const findFreePort = async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
};

/**
 * Starts the server on a new, migrated database and a free port. `stop` deletes its data.
 * @param {{ binaryPath?: string }} [options] Another build of the server to run.
 * @returns {Promise<{ url: string, environment: Record<string, string>, stop: () => Promise<void> }>}
 */
export const startTemporaryServer = async ({ binaryPath } = {}) => {
  const directory = await mkdtemp(join(tmpdir(), 'lodeline-'));
  const databaseName = `lodeline_test_${randomBytes(6).toString('hex')}`;
  const environment = {
    ...generateKeys(),
    DATABASE_DSN: replaceDatabaseName(readEnvironment().DATABASE_DSN, databaseName),
    LISTEN_ADDRESS: `127.0.0.1:${await findFreePort()}`,
    PHOTO_DIRECTORY: join(directory, 'photos'),
  };

  await buildServer();
  await createDatabase(environment.DATABASE_DSN);
  await runCommand(environment, ['migrate']);
  const logFile = await open(join(directory, 'server.log'), 'a');
  const server = await startServer(environment, logFile.fd, binaryPath);

  const stop = async () => {
    await server.stop();
    await logFile.close();
    await queryDatabase(environment.DATABASE_DSN, 'DROP DATABASE ??');
    await rm(directory, { recursive: true });
  };
  return { url: server.url, environment, stop };
};
