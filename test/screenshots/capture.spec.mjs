import { oreConfiguration } from '../../dev/demo/oreProject.mjs';
import { locations } from '../../dev/demo/soilProject.mjs';
import {
  drawSignature,
  fillForm,
  recordLoadOut,
  recordUnit,
  saveForm,
  scanUnit,
  showCodes,
} from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { getQueueRow, openTab } from '../playwright/queue.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';

const atNorthPit = { username: 'm.roy@canal', location: locations.northPit };
const atLandfill = { username: 'k.diallo@canal', location: locations.ridgeLandfill };
const weights = { 'Gross weight': '34.62', Tare: '13.10' };

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const scrollToUnitId = (page) =>
  page.getByRole('textbox', { name: 'Unit ID' }).scrollIntoViewIfNeeded();

test('load out', async ({ openPhone }) => {
  const phone = await openPhone(atNorthPit);
  const { page } = phone;
  await savePhoneScreenshots(page, 'capture-blank');

  await phone.setControls({ isOnline: false });
  await pressButton(page, 'Save load out');
  await savePhoneScreenshots(page, 'capture-errors');

  await scanUnit(phone, 'TL-32901');
  await fillForm(page, {
    texts: weights,
    choices: { 'Soil class': 'B–C' },
    destination: locations.ridgeLandfill,
    hasPhoto: true,
  });
  await page.getByRole('radio', { name: 'Load covered? Yes' }).click();
  await pressButton(page, 'Photo 1 of 1');
  await savePhoneScreenshots(page, 'capture-photo-viewer');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Clear form' }).scrollIntoViewIfNeeded();
  await savePhoneScreenshots(page, 'capture-filled-end');
  await scrollToUnitId(page);
  await savePhoneScreenshots(page, 'capture-filled');

  await saveForm(page);
  await savePhoneScreenshots(page, 'capture-saved');
  await pressButton(page, 'Show ticket');
  await savePhoneScreenshots(page, 'capture-ticket');
});

test('cameras', async ({ openPhone }) => {
  const phone = await openPhone(atNorthPit);
  const { page } = phone;
  await pressButton(page, 'Add a photo');
  await savePhoneScreenshots(page, 'capture-photo-camera');
  await pressButton(page, 'Close');

  await pressButton(page, /^Scan$/);
  await showCodes(phone, '0123456789012');
  await savePhoneScreenshots(page, 'capture-scanner');
  await showCodes(phone, 'TL-32902', 'TL-32903');
  await savePhoneScreenshots(page, 'capture-scanner-choice');
});

test('forms on hold and missing GPS', async ({ openPhone }) => {
  const phone = await openPhone(atNorthPit);
  const { page } = phone;
  for (const unitId of ['TL-32904', 'TL-32905']) {
    await fillForm(page, { type: 'Weigh', texts: { 'Unit ID': unitId, 'Gross weight': '35.2' } });
    await pressButton(page, 'Put on hold');
    await expect(page.getByRole('textbox', { name: 'Unit ID' })).toHaveValue('');
  }
  await pressButton(page, '2 forms on hold');
  await savePhoneScreenshots(page, 'capture-on-hold');
  await pressButton(page, 'Close');

  await phone.setControls({ position: null });
  await page.evaluate(() => {
    window.device.clockOffsetMs = 60_000;
  });
  await fillForm(page, { texts: { 'Unit ID': 'TL-32906', ...weights } });
  await pressButton(page, 'Save weigh');
  await savePhoneScreenshots(page, 'capture-waiting-for-gps');
});

test('device faults', async ({ openPhone }) => {
  const { page } = await openPhone(atNorthPit);
  await fillForm(page, { type: 'Weigh', texts: { 'Unit ID': 'TL-32910', ...weights } });
  await page.evaluate(() => {
    window.device.storage.setMany = () => Promise.reject(new Error('disk is full'));
    window.device.camera.isAvailable = false;
  });
  await pressButton(page, 'Save weigh');
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await savePhoneScreenshots(page, 'capture-storage-full');
  await pressButton(page, /^Scan$/);
  await savePhoneScreenshots(page, 'capture-no-camera');
});

test('permissions refused', async ({ openPhone }) => {
  const phone = await openPhone({ username: atNorthPit.username });
  await phone.setControls({ cameraPermission: 'blocked', locationPermission: 'blocked' });
  await phone.chooseLocation(locations.northPit);
  await savePhoneScreenshots(phone.page, 'capture-permissions');

  await phone.setControls({ locationPermission: 'granted' });
  await fillForm(phone.page, { type: 'Weigh' });
  await pressButton(phone.page, 'Batch');
  await fillForm(phone.page, { texts: { 'Gross weight per unit': '1', 'Tare per unit': '0' } });
  await pressButton(phone.page, 'Start scanning');
  await savePhoneScreenshots(phone.page, 'batch-permissions');
});

test('receive', async ({ openPhone }) => {
  const phone = await openPhone(atLandfill);
  const { page } = phone;
  await page.getByRole('radio', { name: 'Receive' }).click();
  await expect(page.getByText(/on (its|their) way/)).toBeVisible();
  await savePhoneScreenshots(page, 'capture-incoming');

  await fillForm(page, { texts: { 'Unit ID': 'TL-32907', ...weights } });
  await pressButton(page, 'Driver’s signature');
  await fillForm(page, { texts: { 'Name of the signer': 'Luc Bergeron' } });
  await drawSignature(page);
  await savePhoneScreenshots(page, 'capture-signature');
  await pressButton(page, 'Done');
  await scrollToUnitId(page);
  await savePhoneScreenshots(page, 'capture-blocked');
  await pressButton(page, 'Record as exception');
  await savePhoneScreenshots(page, 'capture-exception');
});

test('stockpile', async ({ openPhone }) => {
  const { page } = await openPhone({ ...atNorthPit, location: locations.riversideYard });
  await fillForm(page, {
    type: 'Draw from stockpile',
    texts: { 'Unit ID': 'TL-32908', Weight: '18' },
  });
  await pressButton(page, 'SP-01');
  await savePhoneScreenshots(page, 'capture-stockpile');
});

test('long names', async ({ openPhone }) => {
  const phone = await openPhone({ username: 'l.chen@boreal' });
  await phone.chooseLocation(oreConfiguration.locations[0]);
  await savePhoneScreenshots(phone.page, 'capture-long-names');
});

test('batch', async ({ openPhone }) => {
  const phone = await openPhone(atNorthPit);
  const { page } = phone;
  await phone.setControls({ isOnline: false });
  await recordLoadOut(page, { unitId: 'DR-3201' });
  await pressButton(page, 'Batch');
  await pressButton(page, 'Same as last');
  await fillForm(page, {
    texts: { 'Gross weight per unit': '0.27', 'Tare per unit': '0.02' },
    hasPhoto: true,
  });
  await savePhoneScreenshots(page, 'batch-values');
  await pressButton(page, 'Start scanning');
  await savePhoneScreenshots(page, 'batch-empty');

  for (const unitId of ['DR-3202', 'DR-3203', 'DR-3204', 'DR-3201', 'DR-3205']) {
    await showCodes(phone, unitId);
  }
  await pressButton(page, /^DR-3204/);
  await page.getByRole('dialog').getByRole('textbox').fill('41');
  await savePhoneScreenshots(page, 'batch-row');
  await pressButton(page, 'Done');
  await showCodes(phone, 'DR-3203');
  await savePhoneScreenshots(page, 'batch-scanning');
  await pressButton(page, 'Type IDs');
  await savePhoneScreenshots(page, 'batch-typing');
  await pressButton(page, 'Close');
  await savePhoneScreenshots(page, 'batch-leave');
});

test('edit a failed record', async ({ openPhone }) => {
  const { page } = await openPhone(atNorthPit);
  await page.route('**/api/transactions', (route) =>
    route.fulfill({
      status: 422,
      json: { code: 'invalidValue', reason: 'tare is above its maximum' },
    }),
  );
  await recordUnit(page, { type: 'Weigh', unitId: 'TL-32909', texts: weights });
  await openTab(page, 'Queue');
  await expect(getQueueRow(page, 'TL-32909')).toContainText('Failed');
  await getQueueRow(page, 'TL-32909').click();
  await pressButton(page, /^Edit/);
  await savePhoneScreenshots(page, 'capture-edit');
});
