import { DEMO_PASSWORD } from '../../dev/demo/users.mjs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

/**
 * Opens the app in a browser context and returns its page with the actions that drive the device.
 * @param {import('@playwright/test').BrowserContext} context
 */
export const launchPhone = async (context) => {
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(`${process.env.LODELINE_PREVIEW_URL}phone.html`);

  const setControls = (changes) =>
    page.evaluate((controls) => window.setDeviceControls(controls), changes);

  return {
    page,
    setControls,
    scanCodes: (...codes) =>
      page.evaluate((values) => window.device.camera.scanCodes(...values), codes),
    signIn: async (username, password = DEMO_PASSWORD) => {
      await page.getByRole('textbox', { name: 'Username' }).fill(username);
      await page.getByRole('textbox', { name: 'Password' }).fill(password);
      await page.getByRole('button', { name: 'Sign in' }).click();
    },
    chooseLocation: async ({ name, lat, lng }) => {
      await setControls({ position: { lat, lng } });
      await page.getByRole('button', { name }).click();
    },
  };
};
