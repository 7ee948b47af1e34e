import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { startTemporaryServer } from '../../dev/server/temporaryServer.mjs';
import { simulateSeed } from './simulate';

const MAX_SEED_COUNT = 20;

const MUTATIONS = [
  {
    name: 'stores a repeated transaction again',
    path: 'server/internal/ingest/admission.go',
    original: 'if stored, isStored := a.identityByID[capture.ID]; isStored {',
    replacement:
      'if _, isStored := a.identityByID[capture.ID]; isStored { capture.ID, capture.OriginalTransactionID = model.NewID(), nil }; $&',
    expectedInvariant: 'no record counts twice',
  },
  {
    name: 'applies transactions in arrival order',
    path: 'server/internal/ingest/writer.go',
    original: 'if !state.CanResume(',
    replacement: 'if false && !state.CanResume(',
    expectedInvariant: 'units equal those of orderly delivery',
  },
];

let directory;
let server;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'lodeline-'));
});

afterEach(async () => {
  await server?.stop();
  server = null;
  await rm(directory, { recursive: true });
});

// Go's overlay option compiles the changed file without touching the source tree.
const buildMutatedServer = async ({ path, original, replacement }) => {
  const source = await readFile(path, 'utf8');
  if (!source.includes(original)) throw new Error(`${path} no longer contains "${original}"`);
  const [sourcePath, overlayPath, binaryPath] = ['mutated.go', 'overlay.json', 'lodeline'].map(
    (name) => join(directory, name),
  );
  await writeFile(sourcePath, source.replace(original, replacement));
  await writeFile(overlayPath, JSON.stringify({ Replace: { [resolve(path)]: sourcePath } }));
  await promisify(execFile)(
    'go',
    ['build', '-overlay', overlayPath, '-o', binaryPath, './cmd/lodeline'],
    {
      cwd: 'server',
    },
  );
  return binaryPath;
};

test.each(MUTATIONS)('the simulation fails against a server that $name', async (mutation) => {
  server = await startTemporaryServer({ binaryPath: await buildMutatedServer(mutation) });

  const invariants = [];
  for (
    let seed = 1;
    seed <= MAX_SEED_COUNT && !invariants.includes(mutation.expectedInvariant);
    seed += 1
  ) {
    invariants.push(...(await simulateSeed(server, seed)).map(({ invariant }) => invariant));
  }

  expect(invariants).toContain(mutation.expectedInvariant);
});
