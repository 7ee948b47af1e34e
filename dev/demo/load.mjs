import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand } from '../server/process.mjs';
import { createClient } from './client.mjs';
import { buildNotableLoads } from './notableLoads.mjs';
import { oreConfiguration } from './oreProject.mjs';
import { buildRoutineLoads } from './routineLoads.mjs';
import { locations, soilConfiguration } from './soilProject.mjs';
import { buildWeights } from './transactions.mjs';
import { DEMO_PASSWORD, demoUsers } from './users.mjs';

const CLOCK_SKEW_MS = 42 * 60_000;

const firstSoilConfiguration = {
  ...soilConfiguration,
  rules: soilConfiguration.rules.filter(({ kind }) => kind !== 'maxGapHours'),
};

const tenants = [
  { slug: 'canal', name: 'Canal Remediation', configuration: firstSoilConfiguration },
  { slug: 'boreal', name: 'Boreal Minerals', configuration: oreConfiguration },
];

/**
 * Publishes a configuration document through the command line.
 * @param {Record<string, string>} environment
 * @param {string} tenantSlug
 * @param {object} configuration
 */
export const publishConfiguration = async (environment, tenantSlug, configuration) => {
  const directory = await mkdtemp(join(tmpdir(), 'lodeline-'));
  const filePath = join(directory, 'configuration.json');
  await writeFile(filePath, JSON.stringify(configuration));
  await runCommand(environment, ['publish-config', '--tenant', tenantSlug, filePath]);
  await rm(directory, { recursive: true });
};

const createUser = async (environment, projectId, user) => {
  const identity = ['--tenant', user.tenant, '--username', user.username];
  const profile = ['--name', user.name, '--role', user.role, '--project', projectId];
  const locationFlags = (user.locationIds ?? []).flatMap((id) => ['--location', id]);
  await runCommand(
    environment,
    ['create-user', ...identity, ...profile, ...locationFlags],
    DEMO_PASSWORD,
  );
  if (user.isInactive) await runCommand(environment, ['deactivate-user', ...identity]);
};

const createTenant = async (environment, { slug, name, configuration }) => {
  await runCommand(environment, ['create-tenant', '--slug', slug, '--name', name]);
  await publishConfiguration(environment, slug, configuration);
  for (const user of demoUsers.filter(({ tenant }) => tenant === slug)) {
    await createUser(environment, configuration.project.id, user);
  }
};

const getAuthor = ({ locationId }) => {
  if (locationId === locations.ridgeLandfill.id) return 'k.diallo';
  return [locations.northPit.id, locations.lock3.id].includes(locationId) ? 'm.roy' : 'a.silva';
};

const postLoads = async (serverUrl) => {
  const now = Date.now();
  const { firstClockSkew, secondClockSkew, ...notableLoads } = buildNotableLoads(now);
  const transactions = [...buildRoutineLoads(now), ...Object.values(notableLoads).flat()];

  const clients = {};
  for (const username of ['m.roy', 'a.silva', 'k.diallo']) {
    clients[username] = await createClient(serverUrl, `${username}@canal`);
    await clients[username].postTransactions(
      transactions.filter((transaction) => getAuthor(transaction) === username),
    );
  }

  await clients['m.roy'].postTransactions([...firstClockSkew, ...secondClockSkew], {
    'X-Device-Time': new Date(Date.now() + CLOCK_SKEW_MS).toISOString(),
  });

  const [mistypedLoadOut] = notableLoads.mistyped;
  await clients['a.silva'].sendJson('POST', `/transactions/${mistypedLoadOut.id}/corrections`, {
    id: randomUUID(),
    kind: 'amend',
    values: { ...mistypedLoadOut.values, ...buildWeights(21.6) },
    reason: 'The scale ticket says 34.70 t.',
  });
};

/**
 * Loads the demo tenants, users and loads through the command line and the API.
 * @param {Record<string, string>} environment
 * @param {string} serverUrl
 */
export const loadDemoData = async (environment, serverUrl) => {
  for (const tenant of tenants) await createTenant(environment, tenant);
  await publishConfiguration(environment, 'canal', soilConfiguration);
  await postLoads(serverUrl);
};
