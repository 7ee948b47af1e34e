import { openTab } from './queue.mjs';

/**
 * Opens the unit search from the Queue tab, with `query` typed.
 * @param {import('@playwright/test').Page} page
 * @param {string} query
 */
export const searchUnits = async (page, query) => {
  await openTab(page, 'Queue');
  const input = page.getByRole('textbox', { name: 'Search a unit ID' });
  await input.fill(query);
  await input.press('Enter');
};

/**
 * Opens a unit's chain through the search.
 * @param {import('@playwright/test').Page} page
 * @param {string} unitId
 */
export const openUnit = async (page, unitId) => {
  await searchUnits(page, unitId);
  await page.getByRole('heading', { name: 'Find a unit' }).waitFor();
  await page.getByRole('button', { name: new RegExp(`^${unitId}`) }).click();
  await page.getByRole('heading', { name: unitId }).waitFor();
};

/**
 * Goes back by `screenCount` screens.
 * @param {import('@playwright/test').Page} page
 * @param {number} [screenCount]
 */
export const goBack = async (page, screenCount = 1) => {
  for (let index = 0; index < screenCount; index += 1) {
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
};

/**
 * Filters the anomaly list by a status.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export const chooseAnomalyStatus = async (page, name) => {
  await page.getByRole('button', { name: /^Status/ }).click();
  await page.getByRole('radio', { name }).click();
};

/**
 * Locates the row of a unit's anomaly.
 * @param {import('@playwright/test').Page} page
 * @param {string} unitId
 */
export const getAnomalyRow = (page, unitId) => page.getByRole('button', { name: unitId });
