import { createRequire } from 'node:module';
import { locations, soilConfiguration, txTypes } from '../../dev/demo/soilProject.mjs';
import { DEMO_PASSWORD } from '../../dev/demo/users.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { getQueueRow, openTab } from '../playwright/queue.mjs';

// Playwright compiles the app's .js modules to CommonJS.
const { buildQueuedStorage } = createRequire(import.meta.url)('../playwright/queuedStorage');

const UNIT_IDS = Array.from({ length: 5000 }, (_, index) => `TL-${50_000 + index}`);
const MAX_RENDERED_ROW_COUNT = 150;
const SCROLL_DISTANCE = 20_000;
// FlashList renders ahead in proportion to the scroll velocity, so the test fixes that velocity.
const SCROLL_INTERVAL_MS = 400;

// The phone stays offline, so the shared database gets none of these items.
const openLongQueue = async (openPhone) => {
  const { page, setControls } = await openPhone();
  await setControls({ isOnline: false });
  const rows = await buildQueuedStorage({
    serverUrl: new URL('/api', page.url()).href,
    credentials: { username: 'm.roy@canal', password: DEMO_PASSWORD },
    projectId: soilConfiguration.project.id,
    location: locations.northPit,
    txType: txTypes.weigh,
    inputs: { gross: '33.5', tare: '12.5' },
    unitIds: UNIT_IDS,
  });
  await page.evaluate(async ({ storage, keychainStorage }) => {
    await window.device.storage.setMany(storage);
    await window.device.keychainStorage.setMany(keychainStorage);
  }, rows);
  await page.reload();
  await openTab(page, 'Queue');
  await expect(page.getByRole('checkbox', { name: 'Pending, 5,000' })).toBeVisible();
  await getQueueRow(page, UNIT_IDS.at(-1)).hover();
  return page;
};

// Scrolls to the oldest item, and returns the highest number of rows rendered on the way.
const scrollToOldestItem = async (page) => {
  let maxRowCount = 0;
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    maxRowCount = Math.max(maxRowCount, await getQueueRow(page, 'TL-').count());
    await expect(getQueueRow(page, UNIT_IDS[0])).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [SCROLL_INTERVAL_MS] });
  return maxRowCount;
};

test('a queue of 5,000 items scrolls to its end with a bounded number of rows', async ({
  openPhone,
}) => {
  const page = await openLongQueue(openPhone);

  const maxRowCount = await scrollToOldestItem(page);

  expect(maxRowCount).toBeLessThanOrEqual(MAX_RENDERED_ROW_COUNT);
});

test('a search from the end of a long queue shows its match', async ({ openPhone }) => {
  const page = await openLongQueue(openPhone);
  await scrollToOldestItem(page);

  // A browser blurs the input at the scroll's trailing event, which would drop single key presses.
  for (const text of ['T', 'TL-', 'TL-5', 'TL-52', 'TL-525', 'TL-5250']) {
    await page.getByRole('textbox', { name: 'Search a unit ID' }).fill(text);
  }

  await expect(getQueueRow(page, 'TL-')).toHaveCount(10);
  await expect(getQueueRow(page, 'TL-52509')).toBeInViewport();
});
