import { queryDatabase } from '../../dev/server/database.mjs';
import { startTemporaryServer } from '../../dev/server/temporaryServer.mjs';
import { deleteQueueItem, refreshConfiguration, selectSessionEndReason } from '../../src/redux';
import { configuration, locations, txTypes } from '../fakes/api';
import { launchPhone, stopPhones } from '../jest/data/testPhone';
import { thirdVersion } from './configurations';
import { createPhoneParts } from './realPhone';
import { createTenant } from './tenant';

const UNIT_ID = 'TL-10001';

let server;
let tenant;

beforeAll(async () => {
  server = await startTemporaryServer();
});

beforeEach(async () => {
  tenant = await createTenant(server, { configuration, operatorNames: ['ana', 'ben'] });
});

afterEach(stopPhones);

afterAll(() => server.stop());

const launchRealPhone = async (name, location) => {
  const phone = await launchPhone(createPhoneParts(server.url));
  await phone.signIn({ username: tenant.getUsername(name) }, location);
  return phone;
};

const readChain = (id) => tenant.createSupervisorApi().getUnitChain({ id });

// Copies every table, and resolves to the function that puts the copies back.
const backUpDatabase = async () => {
  const dsn = server.environment.DATABASE_DSN;
  const [, databaseName] = /\)\/(\w+)/.exec(dsn);
  const runStatement = (statement) =>
    queryDatabase(dsn, statement.replaceAll('$schema', databaseName));
  const tables = (await runStatement('SHOW TABLES FROM ??')).map((row) => Object.values(row)[0]);
  for (const table of tables) {
    await runStatement(`CREATE TABLE $schema.backup_${table} LIKE $schema.${table}`);
    // MySQL refuses a value for a generated column.
    const columns = (await runStatement(`SHOW COLUMNS FROM $schema.${table}`))
      .filter(({ Extra }) => !/(VIRTUAL|STORED) GENERATED/.test(Extra))
      .map(({ Field }) => `\`${Field}\``)
      .join(', ');
    await runStatement(
      `INSERT INTO $schema.backup_${table} (${columns}) SELECT ${columns} FROM $schema.${table}`,
    );
  }
  return async () => {
    const renames = tables.map(
      (table) =>
        `$schema.${table} TO $schema.lost_${table}, $schema.backup_${table} TO $schema.${table}`,
    );
    await runStatement(`RENAME TABLE ${renames.join(', ')}`);
  };
};

test('after a restore from an older backup, phones send again what the server lost', async () => {
  const pitPhone = await launchRealPhone('ana', locations.pit);
  const landfillPhone = await launchRealPhone('ben', locations.landfill);
  await pitPhone.recordUnit(txTypes.loadOut, 'TL-10000');
  await pitPhone.syncNow();
  const restoreDatabase = await backUpDatabase();
  const loadOut = await pitPhone.recordUnit(txTypes.loadOut, UNIT_ID);
  await pitPhone.syncNow();
  await landfillPhone.syncNow();
  const receive = await landfillPhone.recordUnit(txTypes.receive, UNIT_ID);
  await landfillPhone.syncNow();
  await pitPhone.syncNow();
  await restoreDatabase();
  await expect(readChain(UNIT_ID)).rejects.toMatchObject({ status: 404 });

  const results = [await landfillPhone.syncNow(), await pitPhone.syncNow()];

  expect(results).toMatchObject([{ sentCount: 1 }, { sentCount: 1 }]);
  expect(await readChain(UNIT_ID)).toMatchObject({
    unit: { status: 'received' },
    transactions: [{ id: loadOut.id }, { id: receive.id }],
  });
  const photo = await tenant.createSupervisorApi().getPhoto({ id: loadOut.photoIds[0] });
  expect(photo.contentType).toBe('image/jpeg');
});

test('a capture before a deactivation is accepted, and a later one is among the rejected', async () => {
  const phone = await launchRealPhone('ana', locations.pit);
  const earlier = await phone.recordUnit(txTypes.weigh, UNIT_ID, {
    capturedAt: Date.now() - 30_000,
  });
  await tenant.deactivateUser('ana');
  const later = await phone.recordUnit(txTypes.weigh, UNIT_ID, { capturedAt: Date.now() + 30_000 });
  await expect(phone.dispatch(refreshConfiguration())).rejects.toMatchObject({ code: 'inactive' });

  await phone.syncNow();

  expect(phone.select(selectSessionEndReason)).toBe('inactive');
  expect((await readChain(UNIT_ID)).transactions).toMatchObject([{ id: earlier.id }]);
  expect(await tenant.listRejections()).toEqual([{ id: later.id, code: 'userDeactivated' }]);
});

test('a failed item that is deleted on the phone stays among the rejected transactions', async () => {
  const phone = await launchRealPhone('ana', locations.pit);
  const { id } = await phone.recordUnit(txTypes.weigh, UNIT_ID);
  await tenant.publish(thirdVersion);
  await phone.syncNow();

  await phone.dispatch(deleteQueueItem(id));
  await phone.syncNow();

  expect(await tenant.listRejections()).toEqual([{ id, code: 'typeRemoved' }]);
});

test('captures dated 1970 and 2099 keep their order, are flagged, and do not freeze the status', async () => {
  const pitPhone = await launchRealPhone('ana', locations.pit);
  const landfillPhone = await launchRealPhone('ben', locations.landfill);
  const loadOut = await pitPhone.recordUnit(txTypes.loadOut, UNIT_ID);
  const past = await pitPhone.recordUnit(txTypes.weigh, UNIT_ID, { capturedAt: 60_000 });
  const future = await pitPhone.recordUnit(txTypes.weigh, UNIT_ID, {
    capturedAt: Date.parse('2099-01-01'),
  });
  await pitPhone.syncNow();
  await landfillPhone.syncNow();

  const receive = await landfillPhone.recordUnit(txTypes.receive, UNIT_ID);
  await landfillPhone.syncNow();

  const { unit, transactions, anomalies } = await readChain(UNIT_ID);
  expect(transactions.map(({ id }) => id)).toEqual([loadOut.id, past.id, future.id, receive.id]);
  const flaggedIds = anomalies
    .filter(({ kind }) => kind === 'clockSkew')
    .map((item) => item.transactionId);
  expect(flaggedIds.sort()).toEqual([past.id, future.id].sort());
  expect(unit.status).toBe('received');
});
