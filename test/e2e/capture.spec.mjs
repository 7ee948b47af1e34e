import { locations, soilConfiguration } from '../../dev/demo/soilProject.mjs';
import {
  drawSignature,
  fillForm,
  recordLoadOut,
  saveForm,
  scanUnit,
} from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';

const projectQuery = `project=${soilConfiguration.project.id}`;
const weights = { 'Gross weight': '34.5', Tare: '13.1' };
const atNorthPit = { username: 'm.roy@canal', location: locations.northPit };
const atLandfill = { username: 'k.diallo@canal', location: locations.ridgeLandfill };

const waitForChain = async (server, unitId, transactionCount) => {
  const client = await server.createClient('a.silva@canal');
  const getChain = () => client.sendJson('GET', `/units/${unitId}/chain?${projectQuery}`);
  await expect(async () =>
    expect((await getChain()).transactions).toHaveLength(transactionCount),
  ).toPass({ timeout: 30_000 });
  return getChain();
};

test('a Load out on one phone is received on another by an operator limited to the destination', async ({
  openPhone,
  server,
}) => {
  const origin = await openPhone(atNorthPit);
  await recordLoadOut(origin.page, { unitId: 'TL-32001', destination: locations.ridgeLandfill });
  await waitForChain(server, 'TL-32001', 1);

  const { page } = await openPhone(atLandfill);
  await fillForm(page, { type: 'Receive', texts: { 'Unit ID': '32001' } });
  await page.getByRole('button', { name: /^TL-32001/ }).click();
  await expect(page.getByText('Truckload · In transit')).toBeVisible();
  await fillForm(page, { texts: weights });
  await page.getByRole('button', { name: 'Driver’s signature' }).click();
  await fillForm(page, { texts: { 'Name of the signer': 'Luc Bergeron' } });
  await drawSignature(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await saveForm(page);

  const chain = await waitForChain(server, 'TL-32001', 2);
  expect(chain.unit.status).toBe('received');
  expect(chain.anomalies).toEqual([]);
  expect(chain.transactions[1].values.driverSignature.signerName).toBe('Luc Bergeron');
});
