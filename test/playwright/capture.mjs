import { expect } from '@playwright/test';
import decodeQr from 'jsqr';
import { PNG } from 'pngjs';

/** @typedef {Awaited<ReturnType<typeof import('./phone.mjs').launchPhone>>} Phone */

/**
 * Presents codes to a scanner that is open, once its camera runs.
 * @param {Phone} phone
 * @param {...string} codes
 */
export const showCodes = async (phone, ...codes) => {
  await expect(phone.page.getByRole('switch', { name: 'Torch' })).toBeVisible();
  await phone.scanCodes(...codes);
};

/**
 * Scans a label or ticket into the unit ID of the Capture screen.
 * @param {Phone} phone
 * @param {string} code
 */
export const scanUnit = async (phone, code) => {
  await phone.page.getByRole('button', { name: 'Scan', exact: true }).click();
  await showCodes(phone, code);
  await expect(phone.page.getByRole('dialog')).toBeHidden();
};

/**
 * Adds a photo to the open form.
 * @param {import('@playwright/test').Page} page
 */
export const takePhoto = async (page) => {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Take the photo' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

/**
 * Fills the open form, without saving it. `texts` and `choices` are by field label.
 * @param {import('@playwright/test').Page} page
 * @param {{ type?: string, texts?: Record<string, string>, choices?: Record<string, string>,
 *   destination?: { name: string }, hasPhoto?: boolean }} entries
 */
export const fillForm = async (page, { type, texts = {}, choices = {}, destination, hasPhoto }) => {
  if (type) await page.getByRole('radio', { name: type, exact: true }).click();
  for (const [name, text] of Object.entries(texts)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  for (const [name, label] of Object.entries(choices)) {
    await page.getByRole('combobox', { name }).selectOption({ label });
  }
  if (destination) {
    await page.getByRole('button', { name: /^Destination/ }).click();
    await page.getByRole('radio', { name: destination.name }).click();
  }
  if (hasPhoto) await takePhoto(page);
};

/**
 * Saves the open single-unit form and waits for the blank one.
 * @param {import('@playwright/test').Page} page
 */
export const saveForm = async (page) => {
  await page.getByRole('button', { name: /^Save / }).click();
  await expect(page.getByRole('textbox', { name: 'Unit ID', exact: true })).toHaveValue('');
};

/**
 * Records one transaction on the Capture screen.
 * @param {import('@playwright/test').Page} page
 * @param {{ unitId: string } & Parameters<typeof fillForm>[1]} entries
 */
export const recordUnit = async (page, { unitId, texts, ...entries }) => {
  await fillForm(page, { ...entries, texts: { 'Unit ID': unitId, ...texts } });
  await saveForm(page);
};

/**
 * Records a Load out of the demo soil project.
 * @param {import('@playwright/test').Page} page
 * @param {{ unitId: string, gross?: string, tare?: string, destination?: { name: string } }} load
 */
export const recordLoadOut = (page, { unitId, gross = '34.62', tare = '13.10', destination }) =>
  recordUnit(page, {
    type: 'Load out',
    unitId,
    texts: { 'Gross weight': gross, Tare: tare },
    choices: { 'Soil class': 'B–C' },
    destination,
    hasPhoto: true,
  });

/**
 * Draws a stroke in the open signature sheet.
 * @param {import('@playwright/test').Page} page
 */
export const drawSignature = async (page) => {
  const box = await page.getByRole('group', { name: 'Sign here with a finger' }).boundingBox();
  const pointCount = 60;
  const moveToPoint = (index) =>
    page.mouse.move(
      box.x + box.width * (0.12 + (0.72 * index) / pointCount + 0.05 * Math.cos(index / 2)),
      box.y + box.height * (0.55 - (0.35 - index / 220) * Math.sin(index / 2)),
    );
  await moveToPoint(0);
  await page.mouse.down();
  for (let index = 1; index <= pointCount; index += 1) await moveToPoint(index);
  await page.mouse.up();
};

/**
 * Shows the ticket of the dispatch that was just saved, and decodes a picture of it.
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<string>}
 */
export const photographTicket = async (page) => {
  await page.getByRole('button', { name: /^Show ticket/ }).click();
  // A toast may lie over the code for a few seconds.
  let code;
  await expect(async () => {
    const { data, width, height } = PNG.sync.read(
      await page.getByRole('img', { name: /^QR code/ }).screenshot(),
    );
    code = decodeQr(data, width, height)?.data;
    expect(code).toBeDefined();
  }).toPass();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  return code;
};
