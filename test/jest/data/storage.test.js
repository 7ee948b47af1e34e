import {
  deleteQueueItem,
  loadQueueItem,
  launchApp,
  lookUpUnit,
  selectLaunchStatus,
  selectLocation,
} from '../../../src/redux';
import { configuration, createFakeApi, locations, txTypes } from '../../fakes/api';
import { launchPhone, launchSignedInPhone, stopPhones } from './testPhone';

afterEach(stopPhones);

const findKey = ({ storage }, pattern) =>
  [...storage.rows.keys()].find((key) => key.match(pattern));

const corruptRow = (device, pattern) => {
  const key = findKey(device, pattern);
  const corruptText = device.storage.rows.get(key).slice(0, -8);
  device.storage.rows.set(key, corruptText);
  return { key, corruptText };
};

test('storage holds no plaintext record, token or photo', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordUnit(txTypes.loadOut, 'TL-10001');
  await phone.syncNow();
  const { storage, fileStorage, temporaryFiles } = phone.device;

  const storedText = [...storage.rows, ...fileStorage.rows]
    .map(([key, value]) => key + value + Buffer.from(value, 'base64').toString('latin1'))
    .join();

  expect(storedText).not.toMatch(/TL-10001|Ana Silva|North pit|uploadToken|JFIF/);
  expect(temporaryFiles.size).toBe(0);
});

test('a row that is copied to another key cannot be read', async () => {
  const phone = await launchSignedInPhone();
  const [first, second] = (await phone.saveForm(phone.createBatchForm(2))).transactions;
  const { rows } = phone.device.storage;

  rows.set(findKey(phone.device, second.id), rows.get(findKey(phone.device, first.id)));

  await expect(phone.dispatch(loadQueueItem(second.id))).rejects.toMatchObject({ code: 'corrupt' });
});

test('an item that cannot be decrypted fails as corrupt and keeps its bytes', async () => {
  const phone = await launchSignedInPhone();
  const { transactions } = await phone.saveForm(phone.createBatchForm(3));
  const { key, corruptText } = corruptRow(phone.device, transactions[1].id);
  const restartedPhone = await phone.restart();

  expect(await restartedPhone.syncNow()).toMatchObject({ sentCount: 2, failedCount: 1 });

  expect(restartedPhone.getRows('failed')).toMatchObject([
    { id: transactions[1].id, syncError: { code: 'corrupt' } },
  ]);
  expect(phone.device.storage.rows.get(key)).toBe(corruptText);
});

test('the items of a corrupt index page are recovered and sent', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(40));
  corruptRow(phone.device, /index\/0$/);

  await (await phone.restart()).syncNow();

  expect(phone.server.transactions.size).toBe(40);
  expect((await phone.restart()).getCounts()).toMatchObject({ sent: 40, unsent: 0 });
});

test('a photo with a corrupt record stays when one of the items that share it is deleted', async () => {
  const phone = await launchSignedInPhone();
  const form = { ...phone.createBatchForm(2), photos: [await phone.takePhoto()] };
  const { transactions } = await phone.saveForm(form);
  phone.server.rejectTransaction = () => ({ code: 'invalidValue', reason: 'net is not valid' });
  await phone.syncNow();
  corruptRow(phone.device, /\/photos\//);

  await phone.dispatch(deleteQueueItem(transactions[0].id));

  expect([...phone.device.fileStorage.rows.keys()]).toContainEqual(
    expect.stringContaining(form.photos[0].id),
  );
});

test('a corrupt status bucket is downloaded again', async () => {
  const phone = await launchSignedInPhone();
  phone.server.setUnit({ id: 'TL-10001', status: 'in_transit' });
  await phone.syncNow();
  corruptRow(phone.device, /units\//);
  const restartedPhone = await phone.restart();
  await restartedPhone.dispatch(lookUpUnit({ unitId: 'TL-10001' }));

  await restartedPhone.syncNow();

  const unit = await restartedPhone.dispatch(lookUpUnit({ unitId: 'TL-10001' }));
  expect(unit.status).toBe('in_transit');
});

test('a sent item does not mask later statuses after the sync state is corrupt', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordUnit(txTypes.loadOut, 'TL-10001');
  await phone.syncNow();
  corruptRow(phone.device, /syncState$/);
  corruptRow(phone.device, /downloads$/);
  phone.server.setUnit({ id: 'TL-10001', status: 'received' });
  const restartedPhone = await phone.restart();

  await restartedPhone.syncNow();

  const unit = await restartedPhone.dispatch(lookUpUnit({ unitId: 'TL-10001' }));
  expect(unit.status).toBe('received');
});

test('5,000 items survive a restart in a store that cannot read rows over 2 MB', async () => {
  const phone = await launchSignedInPhone();
  for (let index = 0; index < 25; index += 1) {
    await phone.saveForm(phone.createBatchForm(200, 10000 + index * 200));
  }

  const restartedPhone = await phone.restart();

  expect(new Set(restartedPhone.getRows('pending').map(({ unitId }) => unitId)).size).toBe(5000);
});

test('a configuration of over 2 MB survives a restart', async () => {
  const moreLocations = Array.from({ length: 10000 }, (_, index) => ({
    ...locations.landfill,
    id: `location-${index}`,
  }));
  const largeConfiguration = { ...configuration, locations: [...moreLocations, locations.pit] };
  const phone = await launchSignedInPhone({
    server: createFakeApi({ configurations: [largeConfiguration] }),
  });

  const restartedPhone = await phone.restart();

  expect(restartedPhone.select(selectLocation)).toEqual(locations.pit);
});

test.each(['keychainStorage', 'storage'])(
  'a read error of %s at launch creates no key and leaves the queue intact',
  async (storageName) => {
    const phone = await launchSignedInPhone();
    await phone.saveForm(phone.createBatchForm(2));
    const secrets = new Map(phone.device.keychainStorage.rows);
    phone.device[storageName].isUnreadable = true;
    const restartedPhone = await phone.restart();
    expect(restartedPhone.select(selectLaunchStatus)).toBe('unreadable');

    phone.device[storageName].isUnreadable = false;
    await restartedPhone.dispatch(launchApp());

    expect(restartedPhone.getCounts().pending).toBe(2);
    expect(phone.device.keychainStorage.rows).toEqual(secrets);
  },
);

test('data of a newer format is left untouched', async () => {
  const { device } = await launchSignedInPhone();
  await stopPhones();
  const record = JSON.parse(device.storage.rows.get('device'));
  device.storage.rows.set(
    'device',
    JSON.stringify({ ...record, formatVersion: record.formatVersion + 1 }),
  );
  const storedRows = new Map(device.storage.rows);

  const phone = await launchPhone({ device });

  expect(phone.select(selectLaunchStatus)).toBe('newerFormat');
  expect(device.storage.rows).toEqual(storedRows);
});

test('the app launches with full storage', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(2));
  phone.device.storage.isFull = true;

  expect((await phone.restart()).getCounts().pending).toBe(2);
});

test('a launch deletes temporary files and the photos that nothing references', async () => {
  const phone = await launchSignedInPhone();
  await phone.takePhoto();
  await phone.device.savePicture({ width: 10, height: 10, codes: [] });

  await phone.restart();

  expect([phone.device.fileStorage.rows.size, phone.device.temporaryFiles.size]).toEqual([0, 0]);
});

test('a change to one item keeps the identity of the other rows', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(3));
  await phone.syncNow();
  const sentRows = phone.getRows();

  await phone.recordUnit(txTypes.weigh, 'TL-20000');
  await phone.syncNow();

  expect(sentRows.filter((row) => phone.getRows().includes(row))).toHaveLength(3);
});
