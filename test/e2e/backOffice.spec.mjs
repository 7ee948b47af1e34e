import { readFile } from 'node:fs/promises';
import {
  chooseImportFile,
  clickButton,
  createEmptyTenant,
  expectAccessiblePage,
  fillInputs,
  followLink,
  openSection,
  signInToBackOffice,
} from '../playwright/backOffice.mjs';
import { recordUnit } from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { getQueueRow, openTab } from '../playwright/queue.mjs';
import { visitSetupPages } from '../playwright/setupPages.mjs';

const QUAY = { name: 'Quai Bélanger', lat: 45.5031, lng: -73.5502 };
const SITES_CSV =
  '\ufeffNom;Latitude;Longitude;Type\r\n' +
  'Quai Bélanger;45,5031;-73,5502;Extraction\r\n' +
  'Dépôt nord;45,7519;-73,5402;Landfill\r\n';
const OPERATOR_PASSWORD = 'gravel and sand';

const createProject = async (page, server) => {
  const tenant = await createEmptyTenant(server);
  await signInToBackOffice(page, `admin@${tenant}`);
  await followLink(page, 'New project');
  await fillInputs(page, { 'Project name': 'Harbour works', 'Weight limit': '40' });
  await clickButton(page, 'Create project');
  return tenant;
};

const importLocations = async (page) => {
  await followLink(page, 'Import from a spreadsheet');
  await chooseImportFile(page, SITES_CSV);
  await clickButton(page, 'Import 2 locations');
};

const addTareRule = async (page) => {
  await openSection(page, 'Rules');
  await followLink(page, 'Add rule');
  await page.getByLabel('Applies to').selectOption('Load out');
  await page.getByLabel('Field', { exact: true }).selectOption('Tare');
  await fillInputs(page, { Limit: '15', Message: 'Check the tare.' });
  await clickButton(page, 'Save');
};

const addOperator = async (page) => {
  await openSection(page, 'Users');
  await followLink(page, 'Add user');
  await fillInputs(page, { 'Full name': 'Omar Haddad', Username: 'omar' });
  await clickButton(page, 'Save');
  return page.getByRole('textbox', { name: 'Password link' }).inputValue();
};

const choosePassword = async (browser, passwordLink) => {
  const page = await browser.newPage();
  await page.goto(passwordLink);
  await fillInputs(page, { 'New password': OPERATOR_PASSWORD, Repeat: OPERATOR_PASSWORD });
  await clickButton(page, 'Save password');
  await expect(page.getByText('Your password is saved')).toBeVisible();
  await page.close();
};

const downloadRegister = async (page) => {
  await openSection(page, 'Documents');
  const download = page.waitForEvent('download');
  await page.getByRole('form', { name: 'Register' }).getByRole('button', { name: 'CSV' }).click();
  return readFile(await (await download).path(), 'utf8');
};

test('a project set up in an empty tenant leads to a load in the export', async ({
  browser,
  page,
  server,
  openPhone,
}) => {
  const tenant = await createProject(page, server);
  await importLocations(page);
  await addTareRule(page);
  await choosePassword(browser, await addOperator(page));
  await followLink(page, 'Review and publish');
  await clickButton(page, 'Publish version 2');
  await expect(page.getByText('Version 2 is published')).toBeVisible();

  const phone = await openPhone({
    username: `omar@${tenant}`,
    password: OPERATOR_PASSWORD,
    location: QUAY,
  });
  await recordUnit(phone.page, {
    type: 'Load out',
    unitId: 'TL-34001',
    texts: { 'Gross weight': '36.5', Tare: '16', Plate: 'L418220' },
    choices: { 'Soil class': 'Hazardous' },
    hasPhoto: true,
  });
  await expect(phone.page.getByText('Check the tare.')).toBeVisible();
  await openTab(phone.page, 'Queue');
  await expect(getQueueRow(phone.page, 'TL-34001')).toContainText('Sent');

  const [, row] = (await downloadRegister(page)).split('\n');
  expect(row.trim().split(',')).toEqual(
    expect.arrayContaining(['TL-34001', QUAY.name, 'Omar Haddad', '20.5', 'L418220', 'Hazardous']),
  );
});

test('choosing other columns updates the import preview', async ({ page, server }) => {
  await createProject(page, server);
  await followLink(page, 'Import from a spreadsheet');
  await chooseImportFile(page, 'Name,Lat,Lng,Old name\nQuay 4,45.5,-73.6,Timber wharf');

  await page.getByLabel('Name', { exact: true }).selectOption('D: Old name');

  await expect(page.getByRole('rowheader', { name: 'Timber wharf' })).toBeVisible();
});

test('removing a rule takes a confirmation', async ({ page, server }) => {
  await createProject(page, server);
  await openSection(page, 'Rules');
  await followLink(page, 'Edit Gross weight is at most 40 t');

  await clickButton(page, 'Remove');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('Removed from the draft.')).toBeVisible();
  await expect(page.getByText('Gross weight')).toBeHidden();
});

test('the menu opens the other pages at phone width', async ({ page, server }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await createProject(page, server);

  await page.getByRole('button', { name: 'Menu' }).click();
  await openSection(page, 'Audit log');

  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
});

test('axe finds no violation on any set-up page', async ({ page, server }) => {
  test.slow();
  await visitSetupPages(page, server, expectAccessiblePage);
});
