import { AppError } from '../../../src/domain';
import { loadQueueItem, selectSync } from '../../../src/redux';
import { createServerError, txTypes } from '../../fakes/api';
import { launchSignedInPhone, stopPhones } from './testPhone';

afterEach(stopPhones);

const listOperations = (server, pattern) =>
  server.requests.map(({ operation }) => operation).filter((operation) => pattern.test(operation));

const recordLoads = async (phone, loadCount) => {
  const transactions = [];
  for (let index = 0; index < loadCount; index += 1) {
    transactions.push(await phone.recordUnit(txTypes.loadOut, `TL-${10000 + index}`));
  }
  return transactions;
};

test('a sync sends pending items and stores the remote handles of their photos', async () => {
  const phone = await launchSignedInPhone();
  const transactions = await recordLoads(phone, 3);

  expect(await phone.syncNow()).toMatchObject({ sentCount: 3, pendingCount: 0, errorCode: null });

  for (const { id, photoIds } of transactions) {
    const { photos } = await phone.dispatch(loadQueueItem(id));
    expect(photos).toMatchObject([
      { uploadState: 'uploaded', remoteHandle: `/photos/${photoIds[0]}` },
    ]);
  }
});

test('items are sent in capture order', async () => {
  const phone = await launchSignedInPhone();
  const later = await phone.recordUnit(txTypes.weigh, 'TL-10001');
  const earlier = await phone.recordUnit(txTypes.weigh, 'TL-10002', {
    capturedAt: Date.now() - 60_000,
  });

  await phone.syncNow();

  expect([...phone.server.transactions.keys()]).toEqual([earlier.id, later.id]);
});

test('one item is posted alone, and several in a batch', async () => {
  const phone = await launchSignedInPhone();

  await phone.saveForm(phone.createBatchForm(1));
  await phone.syncNow();
  await phone.saveForm(phone.createBatchForm(2));
  await phone.syncNow();

  expect(listOperations(phone.server, /^post/)).toEqual([
    'postTransaction',
    'postTransactionBatch',
  ]);
});

test('items are posted one by one after a batch gets a 5xx', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(3));
  phone.server.refusals.postTransactionBatch = createServerError(500, 'internalError');

  expect(await phone.syncNow()).toMatchObject({ sentCount: 3 });
});

test('items are posted one by one after a batch is refused as too large', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(3));
  phone.server.refusals.postTransactionBatch = createServerError(413, 'tooLarge');

  expect(await phone.syncNow()).toMatchObject({ sentCount: 3 });
});

test('a rejected item fails with its reason while the rest of its batch is sent', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(3));
  const syncError = { code: 'invalidValue', reason: 'Net weight is wrong.' };
  phone.server.rejectTransaction = ({ unitId }) => (unitId === 'TL-10001' ? syncError : null);

  expect(await phone.syncNow()).toMatchObject({ sentCount: 2, failedCount: 1 });

  expect(phone.getRows('failed')).toMatchObject([{ unitId: 'TL-10001', syncError }]);
});

test('a photo that a batch shares is uploaded once', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm({ ...phone.createBatchForm(3), photos: [await phone.takePhoto()] });

  await phone.syncNow();

  expect(listOperations(phone.server, /Photo|^post/)).toEqual([
    'uploadPhoto',
    'postTransactionBatch',
  ]);
});

test.each([
  ['a 500', createServerError(500, 'internalError')],
  ['a timeout', new AppError('offline')],
])('a photo that always gets %s holds back no other item', async (description, error) => {
  const phone = await launchSignedInPhone();
  const [failingTransaction] = await recordLoads(phone, 5);
  phone.server.beforeRequest = ({ parameters }) => {
    if (parameters.id === failingTransaction.photoIds[0]) throw error;
  };

  expect(await phone.syncNow()).toMatchObject({
    sentCount: 4,
    pendingCount: 1,
    errorCode: error.code,
  });

  const { photos } = await phone.dispatch(loadQueueItem(failingTransaction.id));
  expect(photos).toMatchObject([{ uploadState: 'failed', remoteHandle: null }]);
});

test.each([
  ['is cut halfway', new AppError('offline')],
  ['sends 0 bytes', createServerError(422, 'checksumMismatch')],
])('a photo upload that %s succeeds on the retry', async (description, error) => {
  const phone = await launchSignedInPhone();
  await recordLoads(phone, 1);
  phone.server.refusals.uploadPhoto = error;
  expect(await phone.syncNow()).toMatchObject({ sentCount: 0, pendingCount: 1 });

  phone.server.refusals = {};

  expect(await phone.syncNow()).toMatchObject({ sentCount: 1 });
});

test('a queued photo uploads after the cache is emptied, from its relative file name', async () => {
  const phone = await launchSignedInPhone();
  await recordLoads(phone, 1);
  phone.device.temporaryFiles.clear();

  const restartedPhone = await phone.restart();

  expect(await restartedPhone.syncNow()).toMatchObject({ sentCount: 1 });
  expect(
    [...phone.device.fileStorage.rows.keys()].every((name) => name.startsWith('photos/')),
  ).toBe(true);
});

test('an item whose photo file is lost fails as photoLost', async () => {
  const phone = await launchSignedInPhone();
  await recordLoads(phone, 1);
  phone.device.fileStorage.rows.clear();

  await phone.syncNow();

  expect(phone.getRows()).toMatchObject([
    { syncState: 'failed', syncError: { code: 'photoLost' } },
  ]);
});

test('500 items with photos arrive once over a link that drops every 20 requests', async () => {
  const phone = await launchSignedInPhone();
  await recordLoads(phone, 500);
  phone.server.beforeResponse = () => {
    if (phone.server.requests.length % 20 === 0) throw new AppError('offline');
  };
  const sentCounts = [];
  phone.waitUntil(() => {
    sentCounts.push(phone.getCounts().sent);
  });

  while (phone.getCounts().pending > 0) await phone.syncNow();

  expect(sentCounts).toEqual([...sentCounts].sort((a, b) => a - b));
  expect(phone.getCounts().sent).toBe(500);
  expect([phone.server.transactions.size, phone.server.photos.size]).toEqual([500, 500]);
});

test('a sync reports its progress', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(200));
  await phone.saveForm(phone.createBatchForm(50, 20000));
  const progressTexts = new Set();
  phone.waitUntil((state) => {
    const { progress } = selectSync(state);
    if (progress) progressTexts.add(`${progress.doneCount}/${progress.totalCount}`);
  });

  await phone.syncNow();

  expect([...progressTexts]).toEqual(['0/250', '200/250', '250/250']);
});

test('a 429 ends the run and leaves the items pending', async () => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(3));
  phone.server.refusals.postTransactionBatch = createServerError(429, 'rateLimited');

  expect(await phone.syncNow()).toMatchObject({ pendingCount: 3, errorCode: 'rateLimited' });

  expect(phone.server.requests.at(-1).operation).toBe('postTransactionBatch');
});
