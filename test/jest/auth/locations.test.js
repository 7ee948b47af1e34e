import { screen } from '@testing-library/react-native';
import { selectLocation, selectProject } from '../../../src/redux';
import {
  configuration,
  createFakeApi,
  locations,
  otherConfiguration,
  users,
} from '../../fakes/api';
import { openTab, pressButton, renderApp, renderSignedInApp, typeText } from '../renderApp';
import { signInAs } from './signInAs';

const LOCATION_NAME = /^(North pit|East landfill)$/;

const listLocationNames = () =>
  screen.getAllByText(LOCATION_NAME).map(({ props }) => props.children);

const createServerWithMemberships = (memberships) => {
  const server = createFakeApi();
  server.updateUser(users.operator, { memberships });
  return server;
};

const createTwoProjectServer = () =>
  createServerWithMemberships(
    [configuration, otherConfiguration].map(({ project }) => ({
      projectId: project.id,
      hasAllLocations: true,
      locationIds: [],
    })),
  );

const showLocations = async (prepareDevice, server) => {
  const app = await renderApp({ server });
  prepareDevice?.(app.device);
  await signInAs(users.operator);
  await screen.findByText('Where are you?');
  return app;
};

const openLocationsFromSettings = async (options) => {
  const app = await renderSignedInApp(options);
  await openTab('Settings');
  await pressButton(/^North pit/);
  return app;
};

test('with a fix, the nearest location is first and each shows its kind and distance', async () => {
  await showLocations((device) => device.position.set(locations.pit));

  expect(await screen.findByText('You are here')).toBeOnTheScreen();
  expect(listLocationNames()).toEqual(['North pit', 'East landfill']);
  expect(screen.getByRole('button', { name: 'East landfill' })).toHaveTextContent(
    'East landfillDisposal site20 km',
  );
});

test('without the location permission, the list is alphabetical and links to settings', async () => {
  const { device } = await showLocations(({ permissions }) =>
    Object.assign(permissions.statuses, { location: 'blocked' }),
  );

  await pressButton('Open settings');

  expect(listLocationNames()).toEqual(['East landfill', 'North pit']);
  expect(device.permissions.settingsOpenCount).toBe(1);
});

test('the search box filters the locations', async () => {
  await showLocations();

  await typeText('Search locations', 'land');

  expect(listLocationNames()).toEqual(['East landfill']);
});

test('a user sees only the assigned locations', async () => {
  const membership = {
    projectId: configuration.project.id,
    hasAllLocations: false,
    locationIds: [locations.landfill.id],
  };

  await showLocations(undefined, createServerWithMemberships([membership]));

  expect(listLocationNames()).toEqual(['East landfill']);
});

test('the first choice of a location opens Capture without a confirmation', async () => {
  await showLocations();

  await pressButton('East landfill');

  expect(await screen.findByRole('tab', { name: 'Capture' })).toBeSelected();
});

test('a user with two projects picks the project first', async () => {
  const { store } = await renderApp({ server: createTwoProjectServer() });
  await signInAs(users.operator);

  await pressButton('Ridge mine');
  await pressButton('East landfill');

  await screen.findAllByRole('tab');
  expect(selectProject(store.getState()).name).toBe('Ridge mine');
});

test('a user with no project sees its locations after being added and refreshing', async () => {
  const { server } = await renderApp({ server: createServerWithMemberships([]) });
  await signInAs(users.operator);
  await screen.findByText('You have no project yet');
  server.updateUser(users.operator, { memberships: users.operator.memberships });

  await pressButton('Refresh configuration');

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});

test('a user who has not chosen a location can sign out', async () => {
  await showLocations();

  await pressButton('Sign out');
  await pressButton('Sign out and erase');

  expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
});

test('a change of location takes effect after the confirmation', async () => {
  const { store } = await openLocationsFromSettings();

  await pressButton('East landfill');
  await pressButton('Change location');

  await screen.findAllByRole('tab');
  expect(selectLocation(store.getState()).id).toBe(locations.landfill.id);
});

test('a cancelled change of location keeps the current one', async () => {
  const { store } = await openLocationsFromSettings();

  await pressButton('East landfill');
  await pressButton('Cancel');

  expect(selectLocation(store.getState()).id).toBe(locations.pit.id);
});
