const ERROR_RESPONSE = { status: 500, json: { code: 'internalError', reason: 'Failed.' } };

// Route handlers that put a server read in a given state.
export const SERVER_STATES = [
  ['loading', () => {}],
  ['error', (route) => route.fulfill(ERROR_RESPONSE)],
  ['offline', (route) => route.abort()],
];

/**
 * Scrolls the content in the middle of the screen to its end.
 * @param {import('@playwright/test').Page} page
 */
export const scrollToEnd = async (page) => {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 10_000);
};
