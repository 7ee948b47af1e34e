import { locations } from '../../dev/demo/soilProject.mjs';
import { test } from '../playwright/fixtures.mjs';
import { openTab } from '../playwright/queue.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';

test('settings', async ({ openPhone }) => {
  const { page } = await openPhone({ username: 'a.silva@canal', location: locations.northPit });
  await openTab(page, 'Settings');
  await savePhoneScreenshots(page, 'settings');

  for (const [label, name] of [
    ['Photo quality', 'settings-photo-quality'],
    ['Language', 'settings-language'],
    ['Sign out', 'settings-sign-out'],
  ]) {
    await page.getByRole('button', { name: label }).click();
    await savePhoneScreenshots(page, name);
    await page.getByRole('button', { name: 'Close' }).click();
  }
});
