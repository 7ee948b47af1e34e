import { screen } from '@testing-library/react-native';
import { selectProjects, selectServerUrl } from '../../../src/redux';
import { createServerError, users } from '../../fakes/api';
import { createFakeDevice } from '../../fakes/device';
import { pressButton, renderApp, restartApp, setConnection, typeText } from '../renderApp';
import { signInAs } from './signInAs';

test('acceptance check 1: an inactive account is told so and loads no project', async () => {
  const { store } = await renderApp();

  await signInAs(users.inactive);

  expect(await screen.findByText('Account inactive')).toBeOnTheScreen();
  expect(selectProjects(store.getState())).toEqual([]);
});

test('acceptance check 2: a first sign-in with no network says that it needs internet', async () => {
  await setConnection(await renderApp(), false);

  await signInAs(users.operator);

  expect(await screen.findByText('No connection — first sign-in needs internet')).toBeOnTheScreen();
});

test('a wrong password shows the error and keeps the username', async () => {
  await renderApp();

  await signInAs(users.operator, 'incorrect');

  expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue(users.operator.username);
});

test('a rate-limited sign-in says to wait', async () => {
  const { server } = await renderApp();
  server.refusals.login = createServerError(429, 'rateLimited');

  await signInAs(users.operator);

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
});

test('empty fields show their errors and send no request', async () => {
  const { server } = await renderApp();

  await pressButton('Sign in');

  expect(screen.getByText('Enter your username.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('spaces that the keyboard adds around the username are ignored', async () => {
  await renderApp();

  await signInAs({ username: ` ${users.operator.username} ` });

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});

test('the password is masked until the user shows it', async () => {
  await renderApp();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a changed server address survives a restart', async () => {
  const app = await renderApp();
  await pressButton('Change server');
  await typeText('Server address', 'https://soil.example.com');
  await pressButton('Save');

  const { store } = await restartApp(app);

  expect(selectServerUrl(store.getState())).toBe('https://soil.example.com');
});

test('a release build refuses an HTTP server address', async () => {
  await renderApp();
  await pressButton('Change server');
  await typeText('Server address', 'http://soil.example.com');

  await pressButton('Save');

  expect(await screen.findByText('The address must start with https://.')).toBeOnTheScreen();
});

test('a build without a default server asks for the address first', async () => {
  const device = createFakeDevice();
  device.services.buildSettings.defaultServerUrl = '';

  await renderApp({ device });

  expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
});
