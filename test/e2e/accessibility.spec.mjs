import AxeBuilder from '@axe-core/playwright';
import { locations } from '../../dev/demo/soilProject.mjs';
import { fillForm, recordLoadOut, showCodes, takePhoto } from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { getQueueRow, openTab } from '../playwright/queue.mjs';
import { getAnomalyRow, goBack, openUnit } from '../playwright/review.mjs';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = ['button', 'radio', 'checkbox', 'slider', 'switch', 'tab']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea', 'select')
  .join();

// Runs in the browser.
const listSmallTargets = (controls, minSize) =>
  controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(({ outerHTML }) => outerHTML);

const expectAccessibleScreen = async (page, name) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    // In a browser only, React Navigation leaves the controls of hidden tabs focusable.
    .disableRules('aria-hidden-focus')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `axe on ${name}`).toEqual([]);

  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  const smallTargets = await controls.evaluateAll(listSmallTargets, MIN_TARGET_SIZE);
  expect.soft(smallTargets, `touch targets of ${name}`).toEqual([]);
};

// Axe would measure the contrast of a modal that is still fading in. It gets its role afterwards.
const expectAccessibleModal = async (page, name) => {
  await page.getByRole('dialog').waitFor();
  await expectAccessibleScreen(page, name);
};

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('the sign-in and location screens meet WCAG 2.2 AA', async ({ openPhone }) => {
  const { page, signIn } = await openPhone();
  await pressButton(page, 'Sign in');
  await expectAccessibleScreen(page, 'Sign-in');

  await signIn('m.roy@canal');
  await expect(page.getByText('You are here')).toBeVisible();
  await expectAccessibleScreen(page, 'Locations');
});

test('the operator’s screens meet WCAG 2.2 AA', async ({ openPhone }) => {
  const phone = await openPhone({ username: 'm.roy@canal', location: locations.northPit });
  const { page } = phone;
  await phone.setControls({ isOnline: false });
  await pressButton(page, 'Save load out');
  await takePhoto(page);
  await expectAccessibleScreen(page, 'Capture');

  await pressButton(page, 'Scan');
  await expectAccessibleModal(page, 'Scanner');
  await pressButton(page, 'Close');

  await recordLoadOut(page, { unitId: 'TL-31501' });
  await fillForm(page, { type: 'Weigh' });
  await pressButton(page, 'Batch');
  await fillForm(page, { texts: { 'Gross weight per unit': '1', 'Tare per unit': '0' } });
  await pressButton(page, 'Start scanning');
  await showCodes(phone, 'DR-3150');
  await expect(page.getByText('Ready')).toBeVisible();
  await expectAccessibleScreen(page, 'Batch Capture');
  await page.getByRole('button', { name: /^Save all/ }).click();

  await openTab(page, 'Queue');
  await expectAccessibleScreen(page, 'Queue');
  await getQueueRow(page, 'TL-31501').click();
  await expectAccessibleScreen(page, 'Queue item');
  await pressButton(page, 'Hand-over ticket');
  await expectAccessibleScreen(page, 'Ticket');
  await goBack(page, 2);

  await openTab(page, 'Settings');
  await expectAccessibleScreen(page, 'Settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await expectAccessibleModal(page, 'Language sheet');
});

test('the supervisor’s screens meet WCAG 2.2 AA', async ({ openPhone }) => {
  const { page } = await openPhone({ username: 'a.silva@canal', location: locations.northPit });
  await openTab(page, 'Dashboard');
  await expect(page.getByText('Units by status')).toBeVisible();
  await expectAccessibleScreen(page, 'Dashboard');

  await openTab(page, 'Anomalies');
  await expect(getAnomalyRow(page, 'TL-21001')).toBeVisible();
  await expectAccessibleScreen(page, 'Anomalies');
  await getAnomalyRow(page, 'TL-21001').click();
  await expect(page.getByText('History')).toBeVisible();
  await expectAccessibleScreen(page, 'Anomaly');
  await goBack(page);

  await openUnit(page, 'TL-21001');
  await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
  await expectAccessibleScreen(page, 'Unit Detail');
});
