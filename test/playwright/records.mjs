import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { locations, soilConfiguration, txTypes } from '../../dev/demo/soilProject.mjs';
import { buildChain, buildLoadOutStep } from '../../dev/demo/transactions.mjs';

export const PROJECT_PATH = `/admin/projects/${soilConfiguration.project.id}`;

/**
 * Posts a Load out that the server rejects, because its photo was never uploaded.
 * @param {{ createClient: (username: string) => Promise<object> }} server
 * @param {string} unitId
 */
export const postRejectedLoadOut = async (server, unitId) => {
  const step = buildLoadOutStep(0, locations.northPit, locations.ridgeLandfill, 20);
  const transactions = buildChain(unitId, Date.now(), [
    { ...step, pictureName: undefined, photoIds: [randomUUID()] },
  ]);
  const client = await server.createClient('m.roy@canal');
  await client.sendJson('POST', '/transactions/batch', { transactions });
};

// Each record page and state, as a path below the project and the links to follow from there.
const RECORD_PAGES = {
  overview: [''],
  'overview-year': ['', /^12 months/],
  register: ['/transactions'],
  'register-no-match': ['/transactions?query=no-such-plate'],
  anomalies: ['/anomalies'],
  'anomaly-group': ['/anomalies', /similar anomalies/],
  'anomalies-resolved': ['/anomalies?status=resolved'],
  'anomaly-geofence': ['/units/TL-21001', /from the site/],
  'anomaly-quantity': ['/units/TL-21003', /less on arrival/],
  'in-transit': ['/in-transit'],
  unit: ['/units/TL-21001'],
  'unit-corrected': ['/units/TL-21008'],
  stockpile: ['/units/SP-01'],
  correction: ['/units/TL-21001', /^Correct/],
  'late-entry-type': ['/transactions/late-entry'],
  'late-entry': [`/transactions/late-entry?type=${txTypes.loadOut.id}`],
  rejected: ['/rejected'],
  'rejected-transaction': ['/rejected', /photo/i],
};

/**
 * Opens each record page of the demo project in turn. One transaction must have been rejected.
 * @param {import('@playwright/test').Page} page Signed in as the administrator.
 * @param {(page: import('@playwright/test').Page, name: string) => Promise<void>} visit
 */
export const visitRecordPages = async (page, visit) => {
  for (const [name, [path, linkName]] of Object.entries(RECORD_PAGES)) {
    const response = await page.goto(PROJECT_PATH + path);
    expect(response.status(), `status of ${name}`).toBe(200);
    if (linkName) {
      await page.getByRole('main').getByRole('link', { name: linkName }).first().click();
      await page.waitForLoadState();
    }
    await visit(page, name);
  }
};
