import { locations } from '../../dev/demo/soilProject.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { openTab } from '../playwright/queue.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';

const DAY_MS = 24 * 60 * 60 * 1000;

const advanceClock = (page, dayCount) =>
  page.evaluate((offsetMs) => {
    window.device.clockOffsetMs = offsetMs;
    window.device.isForeground.set(true);
  }, dayCount * DAY_MS);

// Lets `transform` change the sign-in response, and keeps a refresh from undoing it.
const overrideSignIn = async (page, transform) => {
  await page.route('**/api/config*', (route) => route.abort());
  await page.route('**/api/auth/login', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
};

test('sign-in', async ({ openPhone }) => {
  const { page, setControls, signIn } = await openPhone();
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await expect(signInButton).toBeVisible();
  await savePhoneScreenshots(page, 'sign-in');

  await signInButton.click();
  await savePhoneScreenshots(page, 'sign-in-required');

  await setControls({ isOnline: false });
  await signIn('m.roy@canal');
  await expect(page.getByText('first sign-in needs internet')).toBeVisible();
  await savePhoneScreenshots(page, 'sign-in-offline');

  await page.getByRole('button', { name: 'Change server' }).click();
  await page.getByRole('textbox', { name: 'Server address' }).fill('ftp://lodeline');
  await page.getByRole('button', { name: 'Save' }).click();
  await savePhoneScreenshots(page, 'sign-in-server');
});

test('locations', async ({ openPhone }) => {
  const { page, chooseLocation } = await openPhone({ username: 'm.roy@canal' });
  await expect(page.getByText('You are here')).toBeVisible();
  await savePhoneScreenshots(page, 'locations');

  await page.getByRole('textbox', { name: 'Search locations' }).fill('Quarry');
  await savePhoneScreenshots(page, 'locations-no-match');

  await page.getByRole('button', { name: 'Show all locations' }).click();
  await chooseLocation(locations.northPit);
  await page.getByRole('button', { name: 'Change location' }).click();
  await page.getByRole('button', { name: locations.riversideYard.name }).click();
  await savePhoneScreenshots(page, 'locations-confirm');
});

test('locations without the permission', async ({ openPhone }) => {
  const { page, setControls, signIn } = await openPhone();
  await setControls({ locationPermission: 'blocked' });
  await signIn('m.roy@canal');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await savePhoneScreenshots(page, 'locations-denied');
});

test('locations with long names', async ({ openPhone }) => {
  const { page } = await openPhone({ username: 'l.chen@boreal' });
  await expect(page.getByText('Distances from your position')).toBeAttached();
  await savePhoneScreenshots(page, 'locations-long-names');
});

test('projects', async ({ openPhone }) => {
  const { page, signIn } = await openPhone();
  await overrideSignIn(page, (body) => {
    const [configuration] = body.configurations;
    const project = {
      ...configuration.project,
      id: crypto.randomUUID(),
      name: 'East harbour sediment removal, phases 2 and 3',
      materialKind: 'Dredged sediment',
    };
    return { ...body, configurations: [configuration, { ...configuration, project }] };
  });
  await signIn('m.roy@canal');
  await expect(page.getByText('Which project?')).toBeVisible();
  await savePhoneScreenshots(page, 'projects');
});

test('no project', async ({ openPhone }) => {
  const { page, signIn } = await openPhone();
  await overrideSignIn(page, (body) => ({ ...body, configurations: [] }));
  await signIn('m.roy@canal');
  await expect(page.getByText('You have no project yet')).toBeVisible();
  await savePhoneScreenshots(page, 'projects-empty');
});

test('session expiry', async ({ openPhone }) => {
  const { page, setControls } = await openPhone({
    username: 'm.roy@canal',
    location: locations.northPit,
  });
  await openTab(page, 'Settings');
  await setControls({ isOnline: false });
  await advanceClock(page, 12);
  await expect(page.getByText('to stay signed in')).toBeVisible();
  await savePhoneScreenshots(page, 'session-expiring');

  await advanceClock(page, 15);
  await expect(page.getByText('Sign in again')).toBeVisible();
  await savePhoneScreenshots(page, 'session-expired');
});

test('error boundary', async ({ openPhone }) => {
  const { page, signIn, chooseLocation } = await openPhone();
  // React throws when Settings renders an object as text.
  await overrideSignIn(page, (body) => ({ ...body, user: { ...body.user, displayName: {} } }));
  await signIn('m.roy@canal');
  await chooseLocation(locations.northPit);
  await openTab(page, 'Settings');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await savePhoneScreenshots(page, 'error-boundary');
});

test('unreadable store', async ({ openPhone }) => {
  const { page } = await openPhone({ username: 'm.roy@canal', location: locations.northPit });
  await openTab(page, 'Settings');
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('storage is unreadable');
    };
  });
  await page.reload();
  await expect(page.getByText('Your records cannot be opened')).toBeVisible();
  await savePhoneScreenshots(page, 'store-unreadable');
});

test('launch', async ({ openPhone }) => {
  const { page } = await openPhone();
  // A read that never completes keeps the launch screen up.
  await page.addInitScript(() => {
    Object.defineProperty(window, 'device', {
      configurable: true,
      set: (device) => {
        Object.assign(device.storage, { getItem: () => new Promise(() => {}) });
        Object.defineProperty(window, 'device', { value: device });
      },
    });
  });
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await savePhoneScreenshots(page, 'launch');
});

test('newer storage format', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.evaluate(() =>
    window.device.storage.setMany({ device: JSON.stringify({ formatVersion: 999 }) }),
  );
  await page.reload();
  await expect(page.getByText('Update Lodeline to continue')).toBeVisible();
  await savePhoneScreenshots(page, 'store-newer-format');
});
