import { PHONE_VIEWPORT } from './phone.mjs';

const OUTPUT_DIRECTORY = 'build/screenshots';
// Covers screen transitions and the layout pass that follows a resize.
const LAYOUT_DELAY_MS = 400;

const DEFAULT_PHONE_VARIANT = {
  viewport: PHONE_VIEWPORT,
  colorScheme: 'light',
  languageTag: 'en-CA',
  fontScale: 1,
};
const PHONE_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  'small-french': { viewport: { width: 320, height: 640 }, languageTag: 'fr-CA' },
  'large-text': { viewport: { width: 430, height: 932 }, fontScale: 2 },
};
const PAGE_VARIANTS = {
  wide: { viewport: { width: 1440, height: 900 }, colorScheme: 'light' },
  'wide-dark': { viewport: { width: 1440, height: 900 }, colorScheme: 'dark' },
  narrow: { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
};

// Runs in the browser. The app reads the device language when it returns to the foreground.
const applyDeviceSettings = ({ languageTag, fontScale }) => {
  document.body.style.textSizeAdjust = `${fontScale * 100}%`;
  // On a phone, the tab bar and drawings limit their own font scale.
  document.querySelectorAll('[role=tablist], svg').forEach(({ style }) => {
    style.setProperty('text-size-adjust', '100%');
  });
  if (window.device.languageTag === languageTag) return;
  window.device.languageTag = languageTag;
  window.device.isForeground.set(true);
};

const applyVariant = async (page, { viewport, colorScheme }) => {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
};

const applyPhoneVariant = async (page, overrides) => {
  const variant = { ...DEFAULT_PHONE_VARIANT, ...overrides };
  await applyVariant(page, variant);
  await page.evaluate(applyDeviceSettings, variant);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
};

/**
 * Saves the app's current state in light, dark, small French and large-text variants.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export const savePhoneScreenshots = async (page, name) => {
  for (const [variantName, overrides] of Object.entries(PHONE_VARIANTS)) {
    await applyPhoneVariant(page, overrides);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/app/${name}.${variantName}.png` });
  }
  await applyPhoneVariant(page, {});
};

/**
 * Saves a back-office page in wide, wide dark and narrow variants.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export const savePageScreenshots = async (page, name) => {
  for (const [variantName, variant] of Object.entries(PAGE_VARIANTS)) {
    await applyVariant(page, variant);
    const path = `${OUTPUT_DIRECTORY}/back-office/${name}.${variantName}.png`;
    await page.screenshot({ path, fullPage: true });
  }
  await applyVariant(page, PAGE_VARIANTS.wide);
};
