import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createServer as createViteServer } from 'vite';
import { loadDemoData } from './demo/load.mjs';
import { DEMO_PASSWORD, demoUsers } from './demo/users.mjs';
import { createDatabase, queryDatabase } from './server/database.mjs';
import { readEnvironment, saveMissingKeys } from './server/environment.mjs';
import { buildServer, runCommand, startServer } from './server/process.mjs';

const SERVER_LOG_FILE = 'build/server.log';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

// Each started part adds the function that stops it.
const stopFunctions = [];

const prepareServer = async (environment) => {
  await createDatabase(environment.DATABASE_DSN);
  console.log('Building the server…');
  await buildServer();
  await runCommand(environment, ['migrate']);
};

// Test logins must never be added to a database that is in use.
const loadDemoDataIfEmpty = async (environment, serverUrl) => {
  const tenants = await queryDatabase(environment.DATABASE_DSN, 'SELECT 1 FROM ??.tenants LIMIT 1');
  if (tenants.length > 0) return;
  console.log('Loading the demo data…');
  await loadDemoData(environment, serverUrl);
};

const startMetro = () => {
  const metro = spawn(
    process.execPath,
    ['node_modules/react-native/cli.js', 'start', '--no-interactive', '--port', METRO_PORT],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  stopFunctions.push(() => metro.kill());
  return once(metro, 'exit');
};

const startPreview = async (serverUrl) => {
  process.env.LODELINE_SERVER_URL = serverUrl;
  const preview = await createViteServer();
  stopFunctions.push(() => preview.close());
  await preview.listen();
  return preview.resolvedUrls.local[0];
};

const printSummary = (serverUrl, previewUrl) => {
  const loginLines = demoUsers.map(
    ({ tenant, username, description }) => `  ${`${username}@${tenant}`.padEnd(20)}${description}`,
  );
  console.log(`
App preview   ${previewUrl}
Back office   ${serverUrl}/admin/
API           ${serverUrl} (log in ${SERVER_LOG_FILE})
Metro         http://localhost:${METRO_PORT}

Test logins, all with the password ${DEMO_PASSWORD}:
${loginLines.join('\n')}

Ctrl-C stops everything.`);
};

const rejectOnExit = async (name, exited) => {
  await exited;
  throw new Error(`${name} stopped.`);
};

const runDevelopmentStack = async () => {
  saveMissingKeys();
  const environment = readEnvironment();
  await prepareServer(environment);

  mkdirSync('build', { recursive: true });
  const server = await startServer(environment, openSync(SERVER_LOG_FILE, 'w'));
  stopFunctions.push(server.stop);
  await loadDemoDataIfEmpty(environment, server.url);

  const metroExited = startMetro();
  printSummary(server.url, await startPreview(server.url));
  await Promise.race([
    rejectOnExit(`The server (log in ${SERVER_LOG_FILE})`, server.exited),
    rejectOnExit('Metro', metroExited),
  ]);
};

try {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), runDevelopmentStack()]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
await Promise.all(stopFunctions.map((stop) => stop()));
process.exit();
