/**
 * Opens a tab of the home screen.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/**
 * Locates a queue row.
 * @param {import('@playwright/test').Page} page
 * @param {string} unitId
 */
export const getQueueRow = (page, unitId) =>
  page.getByRole('button', { name: new RegExp(`^${unitId}`) });
