import { locations } from '../../dev/demo/soilProject.mjs';
import { recordLoadOut } from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { openTab } from '../playwright/queue.mjs';

const UNIT_IDS = ['TL-31001', 'TL-31002', 'TL-31003'];

test('acceptance check 4: "Sync now" sends 3 pending items with their photos', async ({
  openPhone,
  server,
}) => {
  const { page, setControls } = await openPhone({
    username: 'm.roy@canal',
    location: locations.northPit,
  });
  await setControls({ isOnline: false });
  for (const unitId of UNIT_IDS) await recordLoadOut(page, { unitId });
  await openTab(page, 'Queue');
  await expect(page.getByRole('checkbox', { name: 'Pending, 3' })).toBeVisible();

  // The automatic sync on reconnection fails, so that "Sync now" is what sends the items.
  const syncButton = page.getByRole('button', { name: 'Sync now' });
  await page.route('**/api/**', (route) => route.abort());
  await setControls({ isOnline: true });
  await expect(syncButton).toBeEnabled();
  await page.unrouteAll();
  await syncButton.click();

  await expect(page.getByRole('checkbox', { name: 'Sent, 3' })).toBeVisible();
  const supervisor = await server.createClient('a.silva@canal');
  for (const unitId of UNIT_IDS) {
    const { transactions } = await supervisor.sendJson('GET', `/units/${unitId}/chain`);
    // The server accepts a transaction only after it has stored the photos that it names.
    expect(transactions).toMatchObject([{ quantity: 21.52, photoIds: [expect.any(String)] }]);
  }
});
