import { locations, txTypes } from '../../dev/demo/soilProject.mjs';
import { buildChain, buildLoadOutStep, buildWeights } from '../../dev/demo/transactions.mjs';
import {
  clickButton,
  expectAccessiblePage,
  fillInputs,
  followLink,
  signInToBackOffice,
} from '../playwright/backOffice.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { postRejectedLoadOut, PROJECT_PATH, visitRecordPages } from '../playwright/records.mjs';

const { northPit, riversideYard, ridgeLandfill } = locations;

const postLoads = async (server, unitIds, step) => {
  const client = await server.createClient('m.roy@canal');
  await client.postTransactions(unitIds.flatMap((id) => buildChain(id, Date.now(), [step])));
};

const answerConfirmation = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

test.beforeEach(({ page }) => signInToBackOffice(page, 'j.tremblay@canal'));

test('every record page is accessible', async ({ page, server }) => {
  test.slow();
  await postRejectedLoadOut(server, 'TL-35001');
  await visitRecordPages(page, expectAccessiblePage);
});

test('one comment resolves all anomalies of a group', async ({ page, server }) => {
  await postLoads(server, ['TL-35011', 'TL-35012'], {
    txType: txTypes.weigh,
    location: riversideYard,
    values: buildWeights(20),
    lat: riversideYard.lat + 0.05,
  });
  await page.goto(`${PROJECT_PATH}/anomalies`);
  await page
    .getByRole('row', { name: /TL-3501.*from the site/ })
    .getByRole('link', { name: '2 similar anomalies' })
    .click();

  await page.getByLabel('Select all on this page').check();
  await fillInputs(page, { Comment: 'The scale was moved for the day.' });
  await clickButton(page, 'Resolve');

  await expect(page.getByRole('status')).toHaveText('2 anomalies resolved.');
});

test('a correction changes only the value that was edited', async ({ page, server }) => {
  await postLoads(server, ['TL-35021'], buildLoadOutStep(0, northPit, ridgeLandfill, 12.6));
  await page.goto(`${PROJECT_PATH}/units/TL-35021`);
  await page.getByRole('link', { name: /^Correct/ }).click();

  await fillInputs(page, { Gross: '34.7', Reason: 'Digits swapped' });
  await clickButton(page, 'Save the correction');

  await expect(page.getByRole('insertion')).toHaveText(['34.7']);
});

test('a transaction is voided after a confirmation', async ({ page, server }) => {
  await postLoads(server, ['TL-35031'], buildLoadOutStep(0, northPit, ridgeLandfill, 20));
  await page.goto(`${PROJECT_PATH}/units/TL-35031`);
  await page.getByRole('link', { name: /^Correct/ }).click();

  await fillInputs(page, { Reason: 'Wrong truck' });
  await clickButton(page, 'Void the transaction');
  await answerConfirmation(page, 'Void');

  await expect(page.getByText('Voided: Wrong truck')).toBeVisible();
});

test('a paper ticket becomes a late entry', async ({ page }) => {
  await page.goto(`${PROJECT_PATH}/transactions`);
  await followLink(page, 'Enter a paper ticket');
  await followLink(page, 'Weigh');

  await fillInputs(page, { 'Unit ID': 'tl-35041', Gross: '33,1', Tare: '13.1' });
  await page.getByLabel('Location').selectOption(riversideYard.name);
  await page.getByLabel('When it happened').fill('2025-03-04T07:15');
  await clickButton(page, 'Save the entry');

  await expect(page.getByRole('heading', { name: 'Weigh Late entry' })).toBeVisible();
});

test('a rejected transaction is dismissed after a confirmation', async ({ page, server }) => {
  await postRejectedLoadOut(server, 'TL-35051');
  await page.goto(`${PROJECT_PATH}/rejected`);
  await page.getByRole('row', { name: 'TL-35051' }).getByRole('link').click();

  await clickButton(page, 'Dismiss');
  await answerConfirmation(page, 'Dismiss');

  await expect(page.getByRole('status')).toContainText('dismissed');
});
