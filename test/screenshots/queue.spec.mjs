import { locations } from '../../dev/demo/soilProject.mjs';
import { recordLoadOut, recordUnit } from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { getQueueRow, openTab } from '../playwright/queue.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';

const SUPERVISOR = { username: 'a.silva@canal', location: locations.northPit };

const waitForCount = (page, name) => expect(page.getByRole('checkbox', { name })).toBeVisible();

const saveItemScreenshots = async (page, unitId, name) => {
  await getQueueRow(page, unitId).click();
  await expect(page.getByText('GPS', { exact: true })).toBeVisible();
  await savePhoneScreenshots(page, name);
};

const closeItem = (page) => page.getByRole('button', { name: 'Back' }).click();

test('empty queue', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await openTab(page, 'Queue');
  await savePhoneScreenshots(page, 'queue-empty');
});

test('corrupt item', async ({ openPhone }) => {
  const { page, setControls } = await openPhone(SUPERVISOR);
  await setControls({ isOnline: false });
  await recordLoadOut(page, { unitId: 'TL-31390' });
  await page.evaluate(async () => {
    const { storage } = window.device;
    const itemKey = (await storage.getAllKeys()).find((key) => key.includes('/items/'));
    await storage.setMany({ [itemKey]: 'AAAA' });
  });
  await setControls({ isOnline: true });
  await openTab(page, 'Queue');
  const toast = page.getByText('1 record could not be sent');
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await savePhoneScreenshots(page, 'queue-damaged');

  await getQueueRow(page, 'TL-31390').click();
  await savePhoneScreenshots(page, 'queue-item-damaged');
});

test('queue', async ({ openPhone }) => {
  const { page, setControls } = await openPhone(SUPERVISOR);
  await page.route('**/api/transactions', (route) =>
    route.request().postDataJSON().unitId === 'TL-31391'
      ? route.fulfill({
          status: 422,
          json: { code: 'typeRemoved', reason: 'Type no longer exists' },
        })
      : route.continue(),
  );
  await recordLoadOut(page, { unitId: 'TL-31391' });
  await expect(page.getByText('1 record could not be sent')).toBeVisible();
  await recordLoadOut(page, { unitId: 'TL-31415', gross: '34.06' });
  await expect(page.getByRole('tab', { name: 'Queue, 1' })).toBeVisible();
  await setControls({ isOnline: false });
  await recordUnit(page, {
    type: 'Weigh',
    unitId: 'TL-31416',
    texts: { 'Gross weight': '35.24', Tare: '13.1' },
  });
  await recordLoadOut(page, {
    unitId: 'TL-31417',
    gross: '41.2',
    destination: locations.ridgeLandfill,
  });
  await recordLoadOut(page, { unitId: 'TL-31418' });
  await openTab(page, 'Queue');
  await waitForCount(page, 'Pending, 3');
  await expect(page.getByText('TL-31418 saved')).toBeHidden();
  await savePhoneScreenshots(page, 'queue-offline');

  await saveItemScreenshots(page, 'TL-31417', 'queue-item-pending');
  await closeItem(page);
  await saveItemScreenshots(page, 'TL-31391', 'queue-item-failed');
  await page.getByRole('button', { name: 'Delete' }).click();
  await savePhoneScreenshots(page, 'queue-item-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await closeItem(page);

  await page.getByRole('checkbox', { name: 'Sent' }).click();
  await savePhoneScreenshots(page, 'queue-filtered');
  await page.getByRole('checkbox', { name: 'Sent' }).click();
  const searchInput = page.getByRole('textbox', { name: 'Search a unit ID' });
  await searchInput.fill('3141');
  await savePhoneScreenshots(page, 'queue-search');
  await searchInput.fill('DR-0113');
  await savePhoneScreenshots(page, 'queue-no-match');
  await searchInput.clear();

  // A request that gets no answer keeps the sync in progress.
  await page.route('**/api/photos', () => {});
  await setControls({ isOnline: true });
  await expect(page.getByRole('progressbar', { name: 'Sending' })).toBeVisible();
  await savePhoneScreenshots(page, 'queue-sending');

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await savePhoneScreenshots(page, 'settings-sign-out-unsent');
});
