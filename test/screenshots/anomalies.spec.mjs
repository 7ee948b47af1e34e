import { locations } from '../../dev/demo/soilProject.mjs';
import { buildChain, buildLoadOutStep } from '../../dev/demo/transactions.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { openTab } from '../playwright/queue.mjs';
import { chooseAnomalyStatus, getAnomalyRow, goBack } from '../playwright/review.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';
import { SERVER_STATES } from './serverStates.mjs';

const SUPERVISOR = { username: 'a.silva@canal', location: locations.riversideYard };
const LIST_URL = /\/api\/anomalies\?/;
const DETAIL_URL = /\/api\/anomalies\/[\da-f-]{36}$/;

const openAnomaly = async (page, unitId) => {
  await getAnomalyRow(page, unitId).click();
  await expect(page.getByText('History')).toBeVisible();
};

test('anomaly list', async ({ openPhone }) => {
  const { page, setControls } = await openPhone(SUPERVISOR);
  await openTab(page, 'Anomalies');
  await expect(getAnomalyRow(page, 'TL-21003')).toBeVisible();
  await savePhoneScreenshots(page, 'anomalies');

  await page.getByRole('button', { name: /^Severity/ }).click();
  await savePhoneScreenshots(page, 'anomalies-filter');
  await page.getByRole('button', { name: 'Close' }).click();

  await setControls({ isOnline: false });
  await savePhoneScreenshots(page, 'anomalies-stale');
});

const LIST_STATES = [
  ...SERVER_STATES,
  ['empty', (route) => route.fulfill({ json: { items: [] } })],
];
for (const [state, handleRoute] of LIST_STATES) {
  test(`anomaly list, ${state}`, async ({ openPhone }) => {
    const { page } = await openPhone(SUPERVISOR);
    await page.route(LIST_URL, handleRoute);
    await openTab(page, 'Anomalies');
    await savePhoneScreenshots(page, `anomalies-${state}`);
  });
}

test('anomaly details', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await openTab(page, 'Anomalies');

  await openAnomaly(page, 'TL-21001');
  await savePhoneScreenshots(page, 'anomaly-geofence');
  await page.getByRole('button', { name: 'Resolve' }).click();
  await savePhoneScreenshots(page, 'anomaly-comment-required');

  for (const [name, unitId] of [
    ['overdue', 'TL-21002'],
    ['quantity', 'TL-21003'],
    ['exception', 'TL-21004'],
  ]) {
    await goBack(page);
    await openAnomaly(page, unitId);
    await savePhoneScreenshots(page, `anomaly-${name}`);
  }
});

test('anomaly waiting for sync', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await page.route(DETAIL_URL, async (route) => {
    const detail = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...detail, anomaly: { ...detail.anomaly, isWaitingForSync: true } },
    });
  });
  await openTab(page, 'Anomalies');
  await openAnomaly(page, 'TL-21004');
  await savePhoneScreenshots(page, 'anomaly-waiting');
});

test('resolved anomaly', async ({ openPhone, server }) => {
  const client = await server.createClient('m.roy@canal');
  const loadOut = buildLoadOutStep(0, locations.northPit, locations.eastfield, 20);
  await client.postTransactions(
    buildChain('TL-33902', Date.now(), [{ ...loadOut, gpsAccuracyM: 340 }]),
  );
  const { page } = await openPhone(SUPERVISOR);
  await openTab(page, 'Anomalies');
  await openAnomaly(page, 'TL-33902');
  await page.getByRole('textbox', { name: 'Comment' }).fill('The scale house has a metal roof.');
  await page.getByRole('button', { name: 'Resolve' }).click();
  await chooseAnomalyStatus(page, 'Resolved');
  await openAnomaly(page, 'TL-33902');
  await expect(page.getByText('Resolved by Ana Silva')).toBeVisible();
  await savePhoneScreenshots(page, 'anomaly-resolved');
});

test('anomaly group', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await openTab(page, 'Anomalies');
  await page.getByRole('button', { name: /^Phone clock is wrong/ }).click();
  await expect(page.getByRole('button', { name: 'Resolve all' })).toBeVisible();
  await savePhoneScreenshots(page, 'anomaly-group');
});
