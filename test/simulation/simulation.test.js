import { startTemporaryServer } from '../../dev/server/temporaryServer.mjs';
import { simulateSeed } from './simulate';

const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);

let server;

beforeAll(async () => {
  server = await startTemporaryServer();
});

afterAll(() => server.stop());

test.each(seeds)('the invariants hold under the faults of seed %d', async (seed) => {
  expect(await simulateSeed(server, seed)).toEqual([]);
});
