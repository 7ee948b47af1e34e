import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demo/users.mjs';
import { runCommand } from '../../dev/server/process.mjs';

/** @typedef {import('@playwright/test').Page} Page */

/**
 * Signs in to the back office.
 * @param {Page} page
 * @param {string} username
 */
export const signInToBackOffice = async (page, username) => {
  await page.goto('/admin/sign-in');
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeHidden();
};

/**
 * Creates a tenant whose only content is the administrator `admin`, and returns its slug.
 * @param {{ environment: Record<string, string> }} server
 */
export const createEmptyTenant = async ({ environment }) => {
  const slug = `quay-${randomUUID().slice(0, 4)}`;
  await runCommand(environment, ['create-tenant', `--slug=${slug}`, '--name=Quay Earthworks']);
  await runCommand(
    environment,
    ['create-user', `--tenant=${slug}`, '--username=admin', '--role=admin', '--name=Nora Haddad'],
    DEMO_PASSWORD,
  );
  return slug;
};

/**
 * Opens a page from the sidebar.
 * @param {Page} page
 * @param {string} name
 */
export const openSection = (page, name) =>
  page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name, exact: true }).click();

/**
 * Follows a link of the page's content.
 * @param {Page} page
 * @param {string} name
 */
export const followLink = (page, name) =>
  page.getByRole('main').getByRole('link', { name, exact: true }).click();

/**
 * Clicks a button of the page's content.
 * @param {Page} page
 * @param {string} name
 */
export const clickButton = (page, name) =>
  page.getByRole('main').getByRole('button', { name, exact: true }).click();

/**
 * Fills text inputs, by the start of their label.
 * @param {Page} page
 * @param {Record<string, string>} textsByLabel
 */
export const fillInputs = async (page, textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name: new RegExp(`^${label}`) }).fill(text);
  }
};

/**
 * Chooses a CSV file on the import page.
 * @param {Page} page
 * @param {string} content
 */
export const chooseImportFile = (page, content) =>
  page
    .getByLabel('Excel or CSV file')
    .setInputFiles({ name: 'sites.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });

/**
 * Checks the page with axe, in both color schemes and at phone width, where it must not scroll sideways.
 * @param {Page} page
 * @param {string} name Identifies the page in a failure.
 */
export const expectAccessiblePage = async (page, name) => {
  const viewport = page.viewportSize();
  for (const [colorScheme, width] of [
    ['dark', 390],
    ['light', viewport.width],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ ...viewport, width });
    // The default mode opens a second page for each run, to reach frames; the back office has none.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect.soft(findings, `axe on ${name} at ${width} px`).toEqual([]);
    const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(contentWidth, `width of ${name}`).toBeLessThanOrEqual(width);
  }
};
