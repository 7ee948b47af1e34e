import { MINUTE_MS } from '../../../src/domain';
import { selectConfiguration, selectQueueCounts, selectSync, signOut } from '../../../src/redux';
import { computeBackoffMs } from '../../../src/sync/backoff';
import { configuration, txTypes } from '../../fakes/api';
import { launchSignedInPhone, stopPhones } from './testPhone';

afterEach(async () => {
  await stopPhones();
  jest.useRealTimers();
});

const waitUntilSent = (phone) => phone.waitUntil((state) => selectQueueCounts(state).sent === 1);

const launchOnlinePhone = async () => {
  const phone = await launchSignedInPhone();
  phone.device.isOnline.set(true);
  await phone.waitUntil((state) => selectSync(state).lastResult);
  return phone;
};

const launchAfterFailedSync = async () => {
  const phone = await launchOnlinePhone();
  phone.server.isOffline = true;
  await phone.recordUnit(txTypes.weigh, 'TL-10001');
  await phone.waitUntil((state) => selectSync(state).lastResult.errorCode);
  phone.server.isOffline = false;
  return phone;
};

describe('a sync starts by itself', () => {
  test('after a save', async () => {
    const phone = await launchOnlinePhone();

    await phone.recordUnit(txTypes.weigh, 'TL-10001');
    await waitUntilSent(phone);

    expect(phone.server.transactions.size).toBe(1);
  });

  test('when an app that started offline goes online', async () => {
    const firstPhone = await launchSignedInPhone();
    await firstPhone.recordUnit(txTypes.weigh, 'TL-10001');
    const phone = await firstPhone.restart();

    phone.device.isOnline.set(true);
    await waitUntilSent(phone);

    expect(phone.server.transactions.size).toBe(1);
  });

  test('in the foreground', async () => {
    jest.useFakeTimers();
    const phone = await launchAfterFailedSync();

    phone.device.isForeground.set(true);
    await waitUntilSent(phone);

    expect(phone.server.transactions.size).toBe(1);
  });

  test('after the backoff delay', async () => {
    jest.useFakeTimers();
    const phone = await launchAfterFailedSync();

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.getCounts().sent).toBe(1);
  });
});

test('an item that is sending when the process is killed is pending at launch, then sent once', async () => {
  const phone = await launchSignedInPhone();
  const { id } = await phone.recordUnit(txTypes.weigh, 'TL-10001');
  phone.server.beforeResponse = () => new Promise(() => {});
  phone.syncNow();
  await phone.waitUntil(() => phone.getRows()[0].syncState === 'sending');
  // This save writes the index page that holds the sending row.
  await phone.recordUnit(txTypes.weigh, 'TL-10002');

  const restartedPhone = await phone.restart();
  expect(restartedPhone.getRows().map(({ syncState }) => syncState)).toEqual([
    'pending',
    'pending',
  ]);

  phone.server.beforeResponse = () => {};
  expect(await restartedPhone.syncNow()).toMatchObject({ sentCount: 2 });
  expect([...phone.server.transactions.keys()]).toEqual([id, expect.any(String)]);
});

test('concurrent sync requests post an item once', async () => {
  const phone = await launchSignedInPhone();
  await phone.recordUnit(txTypes.weigh, 'TL-10001');
  phone.server.delayMs = 5;

  await Promise.all([phone.syncNow(), phone.syncNow(), phone.syncNow()]);

  expect(
    phone.server.requests.filter(({ operation }) => operation === 'postTransaction'),
  ).toHaveLength(1);
});

test.each([
  [1, 5000],
  [3, 20_000],
  [5000, 10 * MINUTE_MS],
])('the backoff after %d failures is between half and all of %d ms', (failureCount, maxDelayMs) => {
  const delayMs = computeBackoffMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

describe('live updates', () => {
  test('carry the token in a subprotocol, not in the URL', async () => {
    const phone = await launchOnlinePhone();

    expect([...phone.server.sockets]).toMatchObject([
      { url: 'wss://lodeline.test/events', protocols: ['lodeline', 'bearer.token.1'] },
    ]);
  });

  test('make the phone fetch a new configuration', async () => {
    const phone = await launchOnlinePhone();
    phone.server.publishConfiguration({ ...configuration, rules: [] });

    phone.server.emitEvent({ type: 'configuration' });
    await phone.waitUntil((state) => selectConfiguration(state).project.configVersion === 2);

    expect(phone.select(selectConfiguration).rules).toEqual([]);
  });

  test('start two syncs for a burst of transactions: one at once, one after it', async () => {
    jest.useFakeTimers();
    const { server } = await launchOnlinePhone();
    server.requests = [];

    for (let index = 0; index < 5; index += 1) {
      server.emitEvent({ type: 'transactions' });
      await jest.advanceTimersByTimeAsync(1000);
    }
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.requests.filter(({ operation }) => operation === 'getConfig')).toHaveLength(2);
  });

  test('reconnect after the socket closes', async () => {
    jest.useFakeTimers();
    const { server } = await launchOnlinePhone();
    const [socket] = server.sockets;
    socket.close();
    socket.onclose();

    await jest.advanceTimersByTimeAsync(5000);

    expect(server.sockets.size).toBe(1);
  });

  test.each([
    ['in the background', ({ device }) => device.isForeground.set(false)],
    ['at sign-out', ({ dispatch }) => dispatch(signOut())],
  ])('stop %s', async (description, act) => {
    const phone = await launchOnlinePhone();

    await act(phone);

    expect(phone.server.sockets.size).toBe(0);
  });
});
