import { oreConfiguration } from '../../dev/demo/oreProject.mjs';
import { buildChain } from '../../dev/demo/transactions.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { openTab } from '../playwright/queue.mjs';
import { getAnomalyRow } from '../playwright/review.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';

const HOUR_MS = 3_600_000;
const UNIT_ID = 'CN-330001';

const buildShipment = () => {
  const { project, locations, txTypes, unitTypes } = oreConfiguration;
  const unit = { projectId: project.id, configVersion: 1, unitTypeId: unitTypes[0].id };
  const weights = { gross: 38420, tare: 14100 };
  return buildChain(UNIT_ID, Date.now() - 3 * HOUR_MS, [
    {
      ...unit,
      txType: txTypes[0],
      location: locations[0],
      values: { ...weights, seal: 'QC-2027-0045-118822-A' },
    },
    {
      ...unit,
      txType: txTypes[1],
      location: locations[1],
      values: weights,
      afterMinutes: 95,
      gpsAccuracyM: 1250,
    },
  ]);
};

test('supervision with long names and no custody features', async ({ openPhone, server }) => {
  await (await server.createClient('l.chen@boreal')).postTransactions(buildShipment());
  const { page } = await openPhone({
    username: 's.okafor@boreal',
    location: oreConfiguration.locations[0],
  });

  await openTab(page, 'Dashboard');
  await expect(page.getByText('Units by status')).toBeVisible();
  await savePhoneScreenshots(page, 'dashboard-long-names');

  await openTab(page, 'Anomalies');
  await expect(getAnomalyRow(page, UNIT_ID)).toBeVisible();
  await savePhoneScreenshots(page, 'anomalies-long-names');

  await getAnomalyRow(page, UNIT_ID).click();
  await expect(page.getByText('History')).toBeVisible();
  await savePhoneScreenshots(page, 'anomaly-long-names');

  await page.getByRole('button', { name: new RegExp(`^${UNIT_ID}`) }).click();
  await expect(page.getByRole('img', { name: /^Map of 2/ })).toBeVisible();
  await savePhoneScreenshots(page, 'unit-long-names');
});
