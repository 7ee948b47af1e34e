import {
  lookUpUnit,
  refreshConfiguration,
  selectConfiguration,
  selectForms,
  selectLocation,
  selectServerUrl,
  selectSessionDaysLeft,
  selectSessionEndReason,
  selectUser,
  serverApi,
  setServerUrl,
  signIn,
  storeForm,
} from '../../../src/redux';
import { configuration, createServerError, locations, PASSWORD, users } from '../../fakes/api';
import {
  launchPhone,
  launchSignedInPhone,
  launchWithPendingItems,
  restartAfterDays,
  stopPhones,
} from './testPhone';

afterEach(stopPhones);

test.each([
  ['inactive', { username: users.inactive.username, password: PASSWORD }],
  ['invalidCredentials', { username: users.operator.username, password: 'wrong' }],
])('a sign-in that fails as %s stores nothing', async (code, credentials) => {
  const phone = await launchPhone();

  await expect(phone.dispatch(signIn(credentials))).rejects.toMatchObject({ code });

  expect([phone.device.storage.rows.size, phone.device.keychainStorage.rows.size]).toEqual([0, 0]);
});

test('the server address is stored in canonical form', async () => {
  const phone = await launchPhone();

  await phone.dispatch(setServerUrl(' Trace.Example.org:8443/api/ '));

  expect((await phone.restart()).select(selectServerUrl)).toBe(
    'https://trace.example.org:8443/api',
  );
});

test.each([
  ['http://trace.example.org', 'httpsRequired'],
  ['https://ana:secret@trace.example.org', 'invalidServerUrl'],
  ['', 'invalidServerUrl'],
])('the server address "%s" is refused as %s', async (text, code) => {
  const phone = await launchPhone();

  await expect(phone.dispatch(setServerUrl(text))).rejects.toMatchObject({ code });
});

describe('expiry', () => {
  test.each([
    [10.9, null],
    [11, 3],
    [13.9, 1],
  ])('after %d days offline the warning shows %s days left', async (dayCount, expectedDays) => {
    const phone = await restartAfterDays(await launchSignedInPhone(), dayCount);

    expect(phone.select(selectSessionDaysLeft)).toBe(expectedDays);
  });

  test('ends the session after 14 days and still uploads the queue', async () => {
    const phone = await restartAfterDays(await launchWithPendingItems(2), 14);

    await phone.syncNow();

    expect([phone.select(selectUser), phone.select(selectSessionEndReason)]).toEqual([
      null,
      'expired',
    ]);
    expect(phone.server.transactions.size).toBe(2);
  });

  test('is postponed by a sync', async () => {
    const phone = await restartAfterDays(await launchSignedInPhone(), 10);
    await phone.syncNow();

    expect((await restartAfterDays(phone, 20)).select(selectUser)).toEqual(users.operator);
  });

  test('does not follow the correction of a clock that was behind', async () => {
    const phone = await restartAfterDays(await launchSignedInPhone(), -1000);
    await phone.syncNow();

    expect((await restartAfterDays(phone, 0)).select(selectUser)).toEqual(users.operator);
  });

  test('keeps the queue and the forms for the next sign-in of that user', async () => {
    const phone = await launchWithPendingItems(2);
    await phone.dispatch(storeForm(phone.createBatchForm(1)));
    const expiredPhone = await restartAfterDays(phone, 15);

    await expiredPhone.signIn();

    expect([expiredPhone.getCounts().pending, expiredPhone.select(selectForms).length]).toEqual([
      2, 1,
    ]);
  });

  test('clears the downloaded statuses', async () => {
    const phone = await launchSignedInPhone();
    phone.server.setUnit({ id: 'TL-10001', status: 'received' });
    await phone.syncNow();
    const expiredPhone = await restartAfterDays(phone, 15);

    await expiredPhone.signIn();

    expect(await expiredPhone.dispatch(lookUpUnit({ unitId: 'TL-10001' }))).toMatchObject({
      isKnown: false,
    });
  });
});

describe('a refresh', () => {
  test('ends the session of a deactivated user, whose items still upload', async () => {
    const phone = await launchWithPendingItems(2);
    phone.server.updateUser(users.operator, { active: false });

    await expect(phone.dispatch(refreshConfiguration())).rejects.toMatchObject({
      code: 'inactive',
    });
    await phone.syncNow();

    expect([phone.select(selectSessionEndReason), phone.server.transactions.size]).toEqual([
      'inactive',
      2,
    ]);
  });

  test('ends the session after a 401', async () => {
    const phone = await launchSignedInPhone();
    phone.server.sessions[0].isRevoked = true;

    await phone.syncNow();

    expect(phone.select(selectSessionEndReason)).toBe('revoked');
  });

  test('keeps the session after a 5xx', async () => {
    const phone = await launchSignedInPhone();
    phone.server.refusals.getConfig = createServerError(503, 'unavailable');

    await phone.syncNow();

    expect(phone.select(selectUser)).toEqual(users.operator);
  });

  test('loads a new version and leaves pending items as they are', async () => {
    const phone = await launchWithPendingItems(1);
    phone.server.publishConfiguration(configuration);

    expect(await phone.dispatch(refreshConfiguration())).toEqual({ hasChanged: true });

    expect(phone.select(selectConfiguration).project.configVersion).toBe(2);
    expect(phone.getRows()).toMatchObject([{ configVersion: 1, syncState: 'pending' }]);
  });

  test('drops a chosen location to which the user is no longer assigned', async () => {
    const phone = await launchSignedInPhone();
    const [membership] = users.operator.memberships;
    phone.server.updateUser(users.operator, {
      memberships: [
        { ...membership, hasAllLocations: false, locationIds: [locations.landfill.id] },
      ],
    });

    await phone.dispatch(refreshConfiguration());

    expect(phone.select(selectLocation)).toBeNull();
  });
});

describe('the dashboard', () => {
  const figures = { unitsByStatus: [{ status: 'received', unitCount: 3 }] };
  const range = { project: configuration.project.id, from: '2027-01-01', to: '2027-01-07' };
  const fetchDashboard = ({ dispatch }, parameters) =>
    dispatch(serverApi.endpoints.getDashboard.initiate(parameters));

  const launchWithDashboard = async () => {
    const phone = await launchSignedInPhone({ user: users.supervisor });
    phone.server.operations.getDashboard = () => figures;
    await fetchDashboard(phone, range);
    return phone.restart();
  };

  test('shows the last figures with their own range when offline', async () => {
    const phone = await launchWithDashboard();
    phone.server.isOffline = true;

    const { data } = await fetchDashboard(phone, { ...range, to: '2027-01-31' });

    expect(data).toMatchObject({ figures, to: range.to, isCached: true });
  });

  test('is forgotten when the role changes', async () => {
    const phone = await launchWithDashboard();
    phone.server.updateUser(users.supervisor, { role: 'operator' });
    await phone.syncNow();
    phone.server.isOffline = true;

    expect((await fetchDashboard(phone, range)).error).toMatchObject({ code: 'offline' });
  });
});
