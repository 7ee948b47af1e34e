import { locations } from '../../dev/demo/soilProject.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { openTab } from '../playwright/queue.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';
import { scrollToEnd, SERVER_STATES } from './serverStates.mjs';

const SUPERVISOR = { username: 'a.silva@canal', location: locations.riversideYard };
const NO_FIGURES = {
  unitsByStatus: [],
  transactionsPerDay: [],
  anomaliesByRule: [],
  quantityByLocation: [],
};

const openDashboard = async (page) => {
  await openTab(page, 'Dashboard');
  await expect(page.getByText('Units by status')).toBeVisible();
};

test('dashboard', async ({ openPhone }) => {
  const { page, setControls } = await openPhone(SUPERVISOR);
  await openDashboard(page);
  await savePhoneScreenshots(page, 'dashboard');
  await scrollToEnd(page);
  await savePhoneScreenshots(page, 'dashboard-end');

  await page.getByRole('slider', { name: 'Transactions a day' }).click();
  await expect(page.getByText(/\d: \d+$/)).toBeVisible();
  await page.getByRole('button', { name: /Disposed \d/ }).click();
  await setControls({ isOnline: false });
  await savePhoneScreenshots(page, 'dashboard-stale-selected');
});

test('dashboard range', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await openDashboard(page);
  await page.getByRole('button', { name: /^Date range/ }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await savePhoneScreenshots(page, 'dashboard-range');
  await page.getByRole('button', { name: 'Show these dates' }).click();
  await savePhoneScreenshots(page, 'dashboard-custom');

  await page.getByRole('button', { name: /^Date range/ }).click();
  await page.getByRole('radio', { name: 'Last 12 months' }).click();
  await expect(page.getByText('Transactions a month')).toBeVisible();
  await savePhoneScreenshots(page, 'dashboard-year');
});

const DASHBOARD_STATES = [
  ...SERVER_STATES,
  ['empty', (route) => route.fulfill({ json: NO_FIGURES })],
];
for (const [state, handleRoute] of DASHBOARD_STATES) {
  test(`dashboard, ${state}`, async ({ openPhone }) => {
    const { page } = await openPhone(SUPERVISOR);
    await page.route(/\/api\/dashboard\?/, handleRoute);
    await openTab(page, 'Dashboard');
    await savePhoneScreenshots(page, `dashboard-${state}`);
  });
}

test('loads in transit', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await openDashboard(page);
  await page.getByRole('button', { name: /in transit, longest/ }).click();
  await expect(page.getByText('Longest on the road first')).toBeVisible();
  await savePhoneScreenshots(page, 'in-transit');
});

test('no loads in transit', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await page.route(/\/api\/units-in-transit/, (route) => route.fulfill({ json: { items: [] } }));
  await openDashboard(page);
  await page.getByRole('button', { name: 'Nothing in transit' }).click();
  await savePhoneScreenshots(page, 'in-transit-empty');
});
