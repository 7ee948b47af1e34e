import { setImmediate } from 'node:timers/promises';

import { selectUser, signOut, storeForm } from '../../../src/redux';
import { txTypes, users } from '../../fakes/api';
import {
  launchSignedInPhone,
  launchWithPendingItems,
  restartAfterDays,
  stopPhones,
} from './testPhone';

afterEach(stopPhones);

describe('sign-out', () => {
  test('is refused if it would discard more items than the user confirmed', async () => {
    const phone = await launchWithPendingItems(2);

    await expect(phone.dispatch(signOut({ discardCount: 1 }))).rejects.toMatchObject({
      code: 'unsentItems',
    });

    expect(phone.getCounts().pending).toBe(2);
  });

  test('rejects a save that starts after the unsent items were counted', async () => {
    const phone = await launchSignedInPhone();
    const form = phone.createBatchForm(1);
    let saveOutcome;
    jest.spyOn(phone.device.services.keychain, 'deleteSecret').mockImplementationOnce(async () => {
      saveOutcome = phone.saveForm(form).catch((error) => error);
      await setImmediate();
    });

    await phone.dispatch(signOut());

    expect(await saveOutcome).toMatchObject({ code: 'signedOut' });
  });

  test('wipes the rows, photos and secrets of the user', async () => {
    const phone = await launchWithPendingItems(2);
    await phone.takePhoto();
    const { storage, keychainStorage, fileStorage } = phone.device;

    await phone.dispatch(signOut({ discardCount: 2 }));

    expect([
      ...storage.rows.keys(),
      ...keychainStorage.rows.keys(),
      ...fileStorage.rows.keys(),
    ]).toEqual(['device']);
    expect(phone.select(selectUser)).toBeNull();
  });

  test('leaves nothing behind when a sync is in progress', async () => {
    const phone = await launchSignedInPhone();
    phone.server.beforeResponse = ({ operation }) =>
      operation === 'getConfig' && phone.dispatch(signOut());

    await phone.syncNow();

    expect([
      ...phone.device.storage.rows.keys(),
      ...phone.device.keychainStorage.rows.keys(),
    ]).toEqual(['device']);
  });
});

test("the next user sees none of an expired user's items, which arrive under their author", async () => {
  const phone = await restartAfterDays(await launchWithPendingItems(2), 15);
  await phone.signIn(users.otherTenant);
  expect(phone.getRows()).toEqual([]);

  await phone.dispatch(signOut());
  await (await phone.restart()).syncNow();

  const authorIds = [...phone.server.transactions.values()].map(({ userId }) => userId);
  expect(authorIds).toEqual([users.operator.id, users.operator.id]);
});

describe("a sync removes an earlier user's account", () => {
  const countSecretsAfterSync = async (formMembers) => {
    const firstPhone = await launchSignedInPhone();
    await firstPhone.dispatch(storeForm(firstPhone.createForm(txTypes.weigh, formMembers)));
    const phone = await restartAfterDays(firstPhone, 15);
    await phone.signIn(users.otherTenant);
    await phone.syncNow();
    return phone.device.keychainStorage.rows.size;
  };
  const SECRETS_PER_ACCOUNT = 2;

  test('if it holds only a blank form', async () => {
    expect(await countSecretsAfterSync({})).toBe(SECRETS_PER_ACCOUNT);
  });

  test('unless it holds a started form', async () => {
    expect(await countSecretsAfterSync({ unitId: 'TL-10001' })).toBe(2 * SECRETS_PER_ACCOUNT);
  });
});
