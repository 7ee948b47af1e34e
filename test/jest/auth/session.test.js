import { act, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../../src/domain';
import { configuration, locations, txTypes, users } from '../../fakes/api';
import { openTab, pressButton, renderSignedInApp, setConnection } from '../renderApp';
import { signInAs } from './signInAs';

const listTabLabels = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);

const returnToForeground = (device, dayCount = 0) =>
  act(async () => {
    Object.assign(device, { clockOffsetMs: dayCount * DAY_MS });
    device.isForeground.set(true);
  });

const renderExpiredSession = async () => {
  const app = await renderSignedInApp({
    isOnline: false,
    prepare: (phone) => phone.recordUnit(txTypes.weigh, 'TL-10001'),
  });
  await returnToForeground(app.device, 14.5);
  await screen.findByText('Sign in again');
  return app;
};

test('acceptance check 9: an operator has no Anomalies or Dashboard tab', async () => {
  await renderSignedInApp({ user: users.operator });

  expect(listTabLabels()).toEqual(['Capture', 'Queue', 'Settings']);
});

test.each([users.supervisor, users.admin])('the role $role has all five tabs', async (user) => {
  await renderSignedInApp({ user });

  expect(listTabLabels()).toEqual(['Capture', 'Queue', 'Anomalies', 'Dashboard', 'Settings']);
});

test('a changed role changes the tabs at the next refresh', async () => {
  const { server } = await renderSignedInApp({ user: users.supervisor });
  server.updateUser(users.supervisor, { role: 'operator' });

  await openTab('Settings');
  await pressButton('Refresh configuration');

  await screen.findByText(/^Field operator/);
  expect(listTabLabels()).toEqual(['Capture', 'Queue', 'Settings']);
});

test('losing the current location returns to the list of locations', async () => {
  const { device, server } = await renderSignedInApp();
  const membership = {
    projectId: configuration.project.id,
    hasAllLocations: false,
    locationIds: [locations.landfill.id],
  };
  server.updateUser(users.operator, { memberships: [membership] });

  await returnToForeground(device);

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});

test('a deactivated user returns to sign-in with the reason', async () => {
  const { device, server } = await renderSignedInApp();
  server.updateUser(users.operator, { active: false });

  await returnToForeground(device);

  expect(await screen.findByText('Your account was deactivated')).toBeOnTheScreen();
});

test('a revoked device returns to sign-in with the reason', async () => {
  const { device, server } = await renderSignedInApp();
  server.sessions[0].isRevoked = true;

  await returnToForeground(device);

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});

test('an offline session warns from day 11', async () => {
  const { device } = await renderSignedInApp({ isOnline: false });
  await returnToForeground(device, 10.5);
  expect(screen.queryByText(/to stay signed in/)).toBeNull();

  await returnToForeground(device, 11.5);

  expect(await screen.findByText('Go online within 3 days to stay signed in.')).toBeOnTheScreen();
});

test('the queue is intact when the user signs in after the session expired', async () => {
  const app = await renderExpiredSession();
  await setConnection(app, true);

  await signInAs(users.operator);
  await pressButton('North pit');
  await openTab('Queue');

  expect(await screen.findByRole('button', { name: 'TL-10001' })).toBeOnTheScreen();
});

test('the next user of the phone sees none of the previous user’s items', async () => {
  const app = await renderExpiredSession();
  await setConnection(app, true);

  await signInAs(users.secondOperator);
  await pressButton('North pit');
  await openTab('Queue');

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});
