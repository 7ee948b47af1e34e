import { locations, soilConfiguration } from '../../dev/demo/soilProject.mjs';
import {
  drawSignature,
  fillForm,
  photographTicket,
  recordLoadOut,
  recordUnit,
  saveForm,
  scanUnit,
  takePhoto,
} from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { openUnit } from '../playwright/review.mjs';

const { northPit, lock3, riversideYard, ridgeLandfill } = locations;
const atNorthPit = { username: 'm.roy@canal', location: northPit };
const atLandfill = { username: 'k.diallo@canal', location: ridgeLandfill };

const createUnitReader = async (server, unitId, resource) => {
  const client = await server.createClient('a.silva@canal');
  return () =>
    client.sendJson('GET', `/units/${unitId}/${resource}?project=${soilConfiguration.project.id}`);
};

const waitForChain = async (server, unitId, transactionCount) => {
  const getChain = await createUnitReader(server, unitId, 'chain');
  await expect(async () =>
    expect((await getChain()).transactions).toHaveLength(transactionCount),
  ).toPass({ timeout: 30_000 });
  return getChain();
};

const listOpenAnomalyKinds = ({ anomalies }) =>
  anomalies.filter(({ status }) => status === 'open').map(({ kind }) => kind);

const openOfflinePhone = async (openPhone, options) => {
  const phone = await openPhone(options);
  await phone.setControls({ isOnline: false });
  return phone;
};

const receiveByTicket = async (phone, ticket, netWeight) => {
  await fillForm(phone.page, { type: 'Receive' });
  await scanUnit(phone, ticket);
  await expect(phone.page.getByRole('textbox', { name: 'Gross weight' })).toBeFocused();
  await fillForm(phone.page, { texts: { 'Gross weight': String(netWeight + 10), Tare: '10' } });
  await saveForm(phone.page);
};

const dispatchWithTicket = async ({ page }, { unitId, netWeight, destination }) => {
  await recordLoadOut(page, { unitId, gross: String(netWeight + 10), tare: '10', destination });
  return photographTicket(page);
};

test('a Load out on one phone is received on another by an operator limited to the destination', async ({
  openPhone,
  server,
}) => {
  const origin = await openPhone(atNorthPit);
  await recordLoadOut(origin.page, { unitId: 'TL-32001', destination: ridgeLandfill });
  await waitForChain(server, 'TL-32001', 1);

  const { page } = await openPhone(atLandfill);
  await fillForm(page, { type: 'Receive', texts: { 'Unit ID': '32001' } });
  await page.getByRole('button', { name: /^TL-32001/ }).click();
  await expect(page.getByRole('textbox', { name: 'Gross weight' })).toBeFocused();
  await fillForm(page, { texts: { 'Gross weight': '34.5', Tare: '13.1' } });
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

test('a ticket hands a load over between two phones that have no signal', async ({
  openPhone,
  server,
}) => {
  const origin = await openOfflinePhone(openPhone, atNorthPit);
  const destination = await openOfflinePhone(openPhone, atLandfill);
  const ticket = await dispatchWithTicket(origin, {
    unitId: 'TL-32002',
    netWeight: 21,
    destination: ridgeLandfill,
  });
  await receiveByTicket(destination, ticket, 21);

  await destination.setControls({ isOnline: true });
  await waitForChain(server, 'TL-32002', 1);
  await origin.setControls({ isOnline: true });

  const chain = await waitForChain(server, 'TL-32002', 2);
  expect(chain.unit.status).toBe('received');
  expect(listOpenAnomalyKinds(chain)).toEqual([]);
});

test('the next similar load takes Scan, Same as last and Save, besides its digits and photo', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(atNorthPit);
  const { page } = phone;
  await recordLoadOut(page, { unitId: 'TL-32003', destination: ridgeLandfill });

  await scanUnit(phone, 'TL-32004');
  await expect(page.getByRole('textbox', { name: 'Gross weight' })).toBeFocused();
  await page.keyboard.type('33.5\n12.5');
  await page.getByRole('button', { name: 'Same as last' }).click();
  await takePhoto(page);
  await saveForm(page);

  const { transactions } = await waitForChain(server, 'TL-32004', 1);
  expect(transactions[0]).toMatchObject({
    values: { gross: 33.5, tare: 12.5, soilClass: 'B–C' },
    destinationLocationId: ridgeLandfill.id,
  });
});

test('a keyboard-wedge scanner fills the ID of each load without a tap', async ({ openPhone }) => {
  const { page } = await openPhone(atNorthPit);
  const unitIdInput = page.getByRole('textbox', { name: 'Unit ID' });
  await fillForm(page, { type: 'Weigh' });
  await unitIdInput.click();
  await page.keyboard.type('tl-32005\n');
  await expect(page.getByRole('textbox', { name: 'Gross weight' })).toBeFocused();
  await page.keyboard.type('33.5\n12.5');
  await saveForm(page);

  await expect(unitIdInput).toBeFocused();
});

test('Save scrolls to the first error', async ({ openPhone }) => {
  const { page } = await openPhone(atNorthPit);
  await fillForm(page, {
    texts: { 'Unit ID': 'TL-32006', 'Gross weight': '30', Tare: '10' },
    choices: { 'Soil class': 'B–C' },
  });
  await page.getByRole('button', { name: 'Save load out' }).click();

  await expect(page.getByText('Add at least 1 photo.')).toBeInViewport();
});

const ARRIVAL_ORDERS = [
  ['northPit', 'lock3', 'yard', 'landfill'],
  ['landfill', 'yard', 'lock3', 'northPit'],
];

for (const [orderIndex, arrivalOrder] of ARRIVAL_ORDERS.entries()) {
  test(`loads from two pits pass through a stockpile to a landfill, synced as ${arrivalOrder.join(', ')}`, async ({
    openPhone,
    server,
  }) => {
    test.slow();
    const [northLoad, lockLoad, blendedLoad] = [1, 2, 3].map(
      (number) => `TL-321${orderIndex}${number}`,
    );
    const stockpileId = `SP-2${orderIndex}`;
    const phones = {
      northPit: await openOfflinePhone(openPhone, atNorthPit),
      lock3: await openOfflinePhone(openPhone, { ...atNorthPit, location: lock3 }),
      yard: await openOfflinePhone(openPhone, {
        username: 'a.silva@canal',
        location: riversideYard,
      }),
      landfill: await openOfflinePhone(openPhone, atLandfill),
    };
    const yardPage = phones.yard.page;

    const addToStockpile = async (pit, { unitId, netWeight, typedWeight }) => {
      const ticket = await dispatchWithTicket(pit, {
        unitId,
        netWeight,
        destination: riversideYard,
      });
      await receiveByTicket(phones.yard, ticket, netWeight);
      await recordUnit(yardPage, {
        type: 'Add to stockpile',
        unitId,
        texts: { 'Into stockpile': stockpileId, Weight: typedWeight },
      });
    };
    await addToStockpile(phones.northPit, { unitId: northLoad, netWeight: 20, typedWeight: '20' });
    // The typing error overdraws the stockpile until it is corrected.
    await addToStockpile(phones.lock3, { unitId: lockLoad, netWeight: 30, typedWeight: '3' });
    await recordUnit(yardPage, {
      type: 'Draw from stockpile',
      unitId: blendedLoad,
      texts: { 'From stockpile': stockpileId, Weight: '25' },
    });
    const ticket = await dispatchWithTicket(phones.yard, {
      unitId: blendedLoad,
      netWeight: 25,
      destination: ridgeLandfill,
    });
    await receiveByTicket(phones.landfill, ticket, 20);

    const correctWeight = async () => {
      await openUnit(yardPage, lockLoad);
      await yardPage.getByRole('button', { name: /^Add to stockpile/ }).click();
      await yardPage.getByRole('button', { name: 'Correct', exact: true }).click();
      await fillForm(yardPage, { texts: { Weight: '30', Reason: 'A zero was missing' } });
      await yardPage.getByRole('button', { name: 'Save correction' }).click();
      await expect(yardPage.getByText(/^Corrected by Ana Silva/).first()).toBeVisible();
    };
    for (const name of arrivalOrder) {
      await phones[name].setControls({ isOnline: true });
      await expect(
        phones[name].page.getByRole('img', { name: 'Everything is sent' }),
      ).toBeVisible();
      if (name === 'yard') await correctWeight();
    }

    const getStockpileOrigins = await createUnitReader(server, stockpileId, 'origins');
    const getLoadOrigins = await createUnitReader(server, blendedLoad, 'origins');
    expect((await getStockpileOrigins()).balance).toBe(25);
    expect((await getLoadOrigins()).origins).toEqual([
      { locationId: lock3.id, quantity: 15, percent: 60 },
      { locationId: northPit.id, quantity: 10, percent: 40 },
    ]);
    const chains = await Promise.all(
      [northLoad, lockLoad, blendedLoad].map((unitId) => waitForChain(server, unitId, 3)),
    );
    expect(chains.map(listOpenAnomalyKinds)).toEqual([[], [], ['maxQuantityDifference']]);
  });
}
