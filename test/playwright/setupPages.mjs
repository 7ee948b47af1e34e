import { expect } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demo/users.mjs';
import {
  chooseImportFile,
  clickButton,
  createEmptyTenant,
  fillInputs,
  followLink,
  openSection,
  signInToBackOffice,
} from './backOffice.mjs';

const SITES_CSV = `Sites of the harbour works, 2027

Name;Longitude;Latitude;Type
Quay 4;-73,5502;45,5031;Extraction
Dépôt Saint-Laurent;-73,7105;45,4987;Transfer
Complexe de traitement des sols contaminés de la Rive-Nord;-73,4911;45,7302;Treatment
Ridge landfill;-73,5402;45,7519;Landfill
Old yard;-73,61;;Transfer
`;

const visitProjectCreation = async (page, inspect) => {
  await inspect('projects-empty');
  await followLink(page, 'New project');
  await clickButton(page, 'Create project');
  await inspect('new-project-errors');
  await fillInputs(page, { 'Project name': 'Harbour works', 'Weight limit': '40' });
  await clickButton(page, 'Create project');
  await inspect('locations-empty');
};

const visitLocations = async (page, inspect) => {
  await followLink(page, 'Import from a spreadsheet');
  await chooseImportFile(page, 'Dépôt;45,5;-73,6');
  await expect(page.getByText('Choose the column that holds the name.')).toBeVisible();
  await inspect('import-unmatched');
  await chooseImportFile(page, SITES_CSV);
  await expect(page.getByText('4 locations are ready')).toBeVisible();
  await inspect('import-preview');
  await clickButton(page, 'Import 4 locations');
  await inspect('locations');
  await followLink(page, 'Edit Quay 4');
  await inspect('location-form');
  await clickButton(page, 'Remove');
  await inspect('confirmation');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
};

const visitTypes = async (page, inspect) => {
  await openSection(page, 'Unit types');
  await inspect('unit-types');
  await followLink(page, 'Edit Truckload');
  await fillInputs(page, { 'Try an ID': 'tl-00421' });
  await expect(page.getByText('TL-00421 is accepted.')).toBeVisible();
  await inspect('unit-type-form');
  await openSection(page, 'Transaction types');
  await inspect('transaction-types');
  await followLink(page, 'Edit Load out');
  await inspect('transaction-type');
  await followLink(page, 'Edit settings');
  await inspect('transaction-type-form');
  await followLink(page, 'Cancel');
  await followLink(page, 'Edit Tare');
  await inspect('field-form');
  await openSection(page, 'Statuses');
  await inspect('statuses');
  await followLink(page, 'Add status');
  await inspect('status-form');
};

const visitRulesAndPublishing = async (page, inspect) => {
  await openSection(page, 'Rules');
  await followLink(page, 'Edit Gross weight is at most 40 t');
  await fillInputs(page, { Limit: '38,5' });
  await expect(page.getByText('Gross weight is at most 38.5 t')).toBeVisible();
  await inspect('rule-form');
  await clickButton(page, 'Save');
  await inspect('rules');
  await openSection(page, 'Project settings');
  await inspect('project-settings');
  await followLink(page, 'Review and publish');
  await inspect('publish');
  await clickButton(page, 'Publish version 2');
  await inspect('published');
};

const visitUsers = async (page, inspect) => {
  await openSection(page, 'Devices');
  await inspect('devices-empty');
  await followLink(page, 'Add user');
  await fillInputs(page, { 'Full name': 'Omar Bélanger', Username: 'omar' });
  await page.getByLabel('Harbour works', { exact: true }).selectOption('Only some locations');
  await page.getByLabel('Quay 4').check();
  await inspect('user-new');
  await clickButton(page, 'Save');
  await inspect('password-link');
  const passwordLink = await page.getByRole('textbox', { name: 'Password link' }).inputValue();
  await followLink(page, 'Done');
  await inspect('users');
  await followLink(page, 'Edit Omar Bélanger');
  await inspect('user-form');
  return passwordLink;
};

const visitPasswordPages = async (page, inspect, passwordLink) => {
  await page.goto(passwordLink);
  await inspect('set-password');
  await fillInputs(page, { 'New password': DEMO_PASSWORD, Repeat: DEMO_PASSWORD });
  await clickButton(page, 'Save password');
  await inspect('password-saved');
  await page.goto(passwordLink);
  await inspect('password-link-used');
  await page.goto('/admin/change-password');
  await inspect('change-password');
};

/**
 * Sets up a project in a new tenant, and calls `inspect` on each page and state on the way.
 * @param {import('@playwright/test').Page} page
 * @param {{ environment: Record<string, string>, createClient: (username: string) => Promise<unknown> }} server
 * @param {(page: import('@playwright/test').Page, name: string) => Promise<void>} inspectPage
 */
export const visitSetupPages = async (page, server, inspectPage) => {
  const inspect = async (name) => {
    await page.waitForLoadState();
    await inspectPage(page, name);
  };
  const tenant = await createEmptyTenant(server);
  await page.goto('/admin/');
  await clickButton(page, 'Sign in');
  await inspect('sign-in-error');
  await signInToBackOffice(page, `admin@${tenant}`);

  await visitProjectCreation(page, inspect);
  await visitLocations(page, inspect);
  await visitTypes(page, inspect);
  await visitRulesAndPublishing(page, inspect);
  await visitPasswordPages(page, inspect, await visitUsers(page, inspect));

  await server.createClient(`omar@${tenant}`);
  await page.goto('/admin/projects');
  await inspect('projects');
  await followLink(page, 'Harbour works');
  await openSection(page, 'Documents');
  await inspect('documents');
  await openSection(page, 'Devices');
  await inspect('devices');
  await openSection(page, 'Audit log');
  await inspect('audit-log');
  await page.goto('/admin/missing');
  await inspect('not-found');
};
