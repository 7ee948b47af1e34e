import { AppError, DAY_MS } from '../../../src/domain';
import { createEditForm, deleteQueueItem, retryQueueItem } from '../../../src/redux';
import { configuration, txTypes } from '../../fakes/api';
import { launchSignedInPhone, stopPhones } from './testPhone';

afterEach(stopPhones);

const syncWithRejection = async (phone) => {
  Object.assign(phone.server, {
    rejectTransaction: () => ({ code: 'invalidValue', reason: 'Wrong.' }),
  });
  await phone.syncNow();
  Object.assign(phone.server, { rejectTransaction: () => null });
};

const launchWithFailedItem = async () => {
  const phone = await launchSignedInPhone();
  const transaction = await phone.recordUnit(txTypes.loadOut, 'TL-10001', {
    capturedAt: Date.now() - 60_000,
  });
  await syncWithRejection(phone);
  return { phone, transaction };
};

const editItem = (phone, { id }) => phone.dispatch(createEditForm({ id, locale: 'en' }));

describe('a failed item', () => {
  test('is sent after a retry', async () => {
    const { phone, transaction } = await launchWithFailedItem();

    await phone.dispatch(retryQueueItem(transaction.id));

    expect(await phone.syncNow()).toMatchObject({ sentCount: 1 });
  });

  test('is replaced by its edit, which has a new ID and the original time, position and photo', async () => {
    const { phone, transaction } = await launchWithFailedItem();
    const { capturedAt, lat, photoIds } = transaction;

    await phone.saveForm({ ...(await editItem(phone, transaction)), inputs: { gross: '21' } });
    await phone.syncNow();

    expect([...phone.server.transactions.values()]).toMatchObject([
      { capturedAt, lat, photoIds, quantity: 21 },
    ]);
    expect((await phone.restart()).getRows()).toEqual([
      expect.not.objectContaining({ id: transaction.id }),
    ]);
  });

  test('is named by its edit as the original, also after several edits', async () => {
    const { phone, transaction } = await launchWithFailedItem();
    await phone.saveForm(await editItem(phone, transaction));
    await syncWithRejection(phone);

    await phone.saveForm(await editItem(phone, phone.getRows()[0]));
    await phone.syncNow();

    expect([...phone.server.transactions.values()]).toMatchObject([
      { originalTransactionId: transaction.id },
    ]);
  });

  test('is edited without the photo that it lost', async () => {
    const { phone, transaction } = await launchWithFailedItem();
    phone.device.fileStorage.rows.clear();

    expect((await editItem(phone, transaction)).photos).toEqual([]);
  });

  test('cannot be edited after its location was removed', async () => {
    const { phone, transaction } = await launchWithFailedItem();
    const locations = configuration.locations.filter(({ id }) => id !== transaction.locationId);
    phone.server.publishConfiguration({ ...configuration, locations });
    await phone.syncNow();

    await expect(editItem(phone, transaction)).rejects.toMatchObject({ code: 'notEditable' });
  });

  test('is deleted with its photo', async () => {
    const { phone, transaction } = await launchWithFailedItem();

    await phone.dispatch(deleteQueueItem(transaction.id));

    expect(phone.device.fileStorage.rows.size).toBe(0);
    expect((await phone.restart()).getRows()).toEqual([]);
  });

  test('is deleted without the photo that the rest of its batch uses', async () => {
    const phone = await launchSignedInPhone();
    const { transactions } = await phone.saveForm({
      ...phone.createBatchForm(2),
      photos: [await phone.takePhoto()],
    });
    await syncWithRejection(phone);

    await phone.dispatch(deleteQueueItem(transactions[0].id));

    expect((await editItem(phone, transactions[1])).photos).toHaveLength(1);
  });
});

test('an item whose type was removed fails with "Type no longer exists"', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordUnit(txTypes.weigh, 'TL-10001');
  phone.server.publishConfiguration({ ...configuration, txTypes: [txTypes.loadOut] });

  await phone.syncNow();

  expect(phone.getRows()).toMatchObject([{ syncError: { reason: 'Type no longer exists' } }]);
});

test('an item whose response was lost stays pending, cannot be changed, and is then sent once', async () => {
  const phone = await launchSignedInPhone();
  const transaction = await phone.recordUnit(txTypes.weigh, 'TL-10001');
  phone.server.beforeResponse = () => {
    throw new AppError('offline');
  };
  expect(await phone.syncNow()).toMatchObject({ pendingCount: 1 });
  await expect(editItem(phone, transaction)).rejects.toMatchObject({ code: 'notEditable' });
  await expect(phone.dispatch(deleteQueueItem(transaction.id))).rejects.toMatchObject({
    code: 'notEditable',
  });

  phone.server.beforeResponse = () => {};

  expect(await phone.syncNow()).toMatchObject({ sentCount: 1 });
  expect([...phone.server.transactions.keys()]).toEqual([transaction.id]);
});

describe('a sent item', () => {
  const launchWithSentItem = async () => {
    const phone = await launchSignedInPhone();
    const transaction = await phone.recordUnit(txTypes.loadOut, 'TL-10001');
    await phone.syncNow();
    return { phone, transaction };
  };

  const syncOnDays = async (phone, days) => {
    for (const day of days) {
      Object.assign(phone.device, { clockOffsetMs: day * DAY_MS });
      await phone.syncNow();
    }
  };

  test('stays for 30 days, then goes with its photo', async () => {
    const { phone } = await launchWithSentItem();
    await syncOnDays(phone, [10, 20, 29]);
    expect(phone.getCounts().sent).toBe(1);

    await syncOnDays(phone, [31]);

    expect([phone.getCounts().sent, phone.device.fileStorage.rows.size]).toEqual([0, 0]);
  });

  test('is sent again with its photo if the server lost it', async () => {
    const { phone, transaction } = await launchWithSentItem();
    await phone.syncNow();
    await phone.recordUnit(txTypes.weigh, 'TL-10002');
    await phone.syncNow();
    await phone.syncNow();
    phone.server.transactions.clear();
    phone.server.photos.clear();

    expect(await phone.syncNow()).toMatchObject({ sentCount: 2, failedCount: 0 });

    expect([...phone.server.photos.keys()]).toEqual(transaction.photoIds);
  });
});

test('a pending item uploads its photo again if the server lost it', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordUnit(txTypes.loadOut, 'TL-10001');
  phone.server.refusals.postTransaction = new AppError('offline');
  await phone.syncNow();
  phone.server.refusals = {};
  phone.server.photos.clear();

  await phone.syncNow();
  await phone.syncNow();

  expect(phone.getCounts()).toMatchObject({ sent: 1, unsent: 0 });
});
