import { oreConfiguration } from '../../dev/demo/oreProject.mjs';
import { locations, txTypes } from '../../dev/demo/soilProject.mjs';
import { buildChain, buildLoadOutStep, buildWeights } from '../../dev/demo/transactions.mjs';
import { recordLoadOut } from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { openTab } from '../playwright/queue.mjs';
import {
  chooseAnomalyStatus,
  getAnomalyRow,
  openUnit,
  searchUnits,
} from '../playwright/review.mjs';

const { northPit, ridgeLandfill } = locations;
const OPERATOR = { username: 'm.roy@canal', location: northPit };
const SUPERVISOR = { username: 'a.silva@canal', location: northPit };
const TWO_KM_NORTH = { lat: northPit.lat + 0.018, lng: northPit.lng };
// Noon in the project's time zone, long before the demo loads.
const EMPTY_DAY = '2024-06-12';
const EMPTY_DAY_NOON = Date.parse(`${EMPTY_DAY}T12:00:00-04:00`);

const buildArrivalStep = (txType, afterMinutes, netWeight) => ({
  txType,
  location: ridgeLandfill,
  afterMinutes,
  values: buildWeights(netWeight),
});

test('acceptance check 6: a capture 2 km away saves with a warning, and the supervisor sees an open anomaly', async ({
  openPhone,
}) => {
  const supervisor = await openPhone(SUPERVISOR);
  await openTab(supervisor.page, 'Anomalies');
  const operator = await openPhone(OPERATOR);
  await operator.setControls({ position: TWO_KM_NORTH });
  await expect(operator.page.getByText(/2\.0\skm/).first()).toBeVisible();

  await recordLoadOut(operator.page, { unitId: 'TL-33001' });

  await expect(operator.page.getByText('TL-33001 saved')).toBeVisible();
  await expect(operator.page.getByText('Recorded outside the site.').last()).toBeVisible();
  // The supervisor's list was open before the capture, so a live update brings the row.
  await getAnomalyRow(supervisor.page, 'TL-33001').click();
  await expect(
    supervisor.page.getByRole('heading', { name: '2.0 km from the site' }),
  ).toBeVisible();
  await expect(supervisor.page.getByText('Warning · Open')).toBeVisible();
});

test('acceptance check 10: resolving needs a comment', async ({ openPhone, server }) => {
  const client = await server.createClient('m.roy@canal');
  const loadOut = { ...buildLoadOutStep(0, northPit, ridgeLandfill, 20), gpsAccuracyM: 340 };
  await client.postTransactions(buildChain('TL-33002', Date.now(), [loadOut]));
  const { page } = await openPhone(SUPERVISOR);
  await openTab(page, 'Anomalies');
  await getAnomalyRow(page, 'TL-33002').click();

  await page.getByRole('button', { name: 'Resolve' }).click();
  await expect(page.getByText('Add a comment before you resolve this.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Metal roof over the scale.');
  await page.getByRole('button', { name: 'Resolve' }).click();

  await chooseAnomalyStatus(page, 'Resolved');
  await getAnomalyRow(page, 'TL-33002').click();
  await expect(page.getByText('Warning · Resolved')).toBeVisible();
  await expect(page.getByText('Resolved by Ana Silva')).toBeVisible();
});

test('acceptance check 12: a unit of another tenant is not found', async ({ openPhone }) => {
  const { page } = await openPhone({
    username: 'l.chen@boreal',
    location: oreConfiguration.locations[0],
  });

  await searchUnits(page, 'TL-21001');

  await expect(page.getByText('No ID in this project starts with “TL-21001”.')).toBeVisible();
});

test('the dashboard never adds the quantities of one truck', async ({ openPhone, server }) => {
  const client = await server.createClient('m.roy@canal');
  await client.postTransactions(
    buildChain('TL-33003', EMPTY_DAY_NOON, [
      buildLoadOutStep(0, northPit, ridgeLandfill, 20),
      buildArrivalStep(txTypes.weigh, 60, 21.5),
      buildArrivalStep(txTypes.receive, 70, 21.4),
    ]),
  );
  const { page } = await openPhone(SUPERVISOR);
  await openTab(page, 'Dashboard');

  await page.getByRole('button', { name: /^Date range/ }).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Date', { exact: true }).fill(EMPTY_DAY);
  await page.getByRole('radio', { name: /^To / }).click();
  await page.getByLabel('Date', { exact: true }).fill(EMPTY_DAY);
  await page.getByRole('button', { name: 'Show these dates' }).click();

  await expect(page.getByText(/^[\d,.]+\st$/).filter({ visible: true })).toHaveText([
    '20.00 t',
    '21.50 t',
    '21.40 t',
  ]);
});

test('a correction clears the anomaly that the mistake raised, and the original stays visible', async ({
  openPhone,
  server,
}) => {
  const client = await server.createClient('m.roy@canal');
  await client.postTransactions(
    buildChain('TL-33004', EMPTY_DAY_NOON - 10 * 86_400_000, [
      buildLoadOutStep(0, northPit, ridgeLandfill, 12.6),
      buildArrivalStep(txTypes.receive, 70, 21.55),
    ]),
  );
  const { page } = await openPhone(SUPERVISOR);
  await openUnit(page, 'TL-33004');
  await expect(page.getByText(/more on arrival/)).toBeVisible();

  await page.getByRole('button', { name: /^Load out/ }).click();
  await page.getByRole('button', { name: 'Correct', exact: true }).click();
  await page.getByRole('textbox', { name: 'Gross weight' }).fill('34.7');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Misread the scale.');
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(page.getByText('Corrected by Ana Silva')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Load out/ })).toContainText(
    /12\.60\st\s*21\.60\st/,
  );
  await expect(page.getByText(/more on arrival/)).toBeHidden();
});
