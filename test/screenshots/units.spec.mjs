import { locations } from '../../dev/demo/soilProject.mjs';
import { recordLoadOut } from '../playwright/capture.mjs';
import { expect, test } from '../playwright/fixtures.mjs';
import { goBack, openUnit, searchUnits } from '../playwright/review.mjs';
import { savePhoneScreenshots } from '../playwright/screenshots.mjs';
import { scrollToEnd, SERVER_STATES } from './serverStates.mjs';

const SUPERVISOR = { username: 'a.silva@canal', location: locations.northPit };
const CHAIN_URL = /\/api\/units\/.*\/chain/;

const showChain = async (page, unitId) => {
  await openUnit(page, unitId);
  await expect(page.getByRole('img', { name: /^Map of/ })).toBeVisible();
};

test('unit search', async ({ openPhone }) => {
  const { page, setControls } = await openPhone(SUPERVISOR);
  await searchUnits(page, 'TL-210');
  await expect(page.getByText('TL-21001')).toBeVisible();
  await savePhoneScreenshots(page, 'unit-search');

  const input = page.getByRole('textbox', { name: 'Type or scan an ID' });
  await input.fill('');
  await savePhoneScreenshots(page, 'unit-search-prompt');
  await input.fill('XY-1');
  await expect(page.getByText('No unit found')).toBeVisible();
  await savePhoneScreenshots(page, 'unit-search-empty');
  await setControls({ isOnline: false });
  await savePhoneScreenshots(page, 'unit-search-offline');
});

test('unit chain', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await showChain(page, 'TL-21001');
  await savePhoneScreenshots(page, 'unit');
  await scrollToEnd(page);
  await savePhoneScreenshots(page, 'unit-end');
});

const NOTABLE_UNITS = {
  'one-point': 'TL-21002',
  exception: 'TL-21004',
  refused: 'TL-21007',
  stockpile: 'SP-01',
};

test('notable chains', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  for (const [name, unitId] of Object.entries(NOTABLE_UNITS)) {
    await showChain(page, unitId);
    await savePhoneScreenshots(page, `unit-${name}`);
    await goBack(page, 2);
  }
});

test('corrections', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await showChain(page, 'TL-21008');
  await savePhoneScreenshots(page, 'unit-corrected');

  await page.getByRole('button', { name: /^Load out/ }).click();
  await savePhoneScreenshots(page, 'unit-step');
  await page.getByRole('button', { name: 'Correct', exact: true }).click();
  await page.getByRole('button', { name: 'Save correction' }).click();
  await savePhoneScreenshots(page, 'correction');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Load out/ }).click();
  await page.getByRole('button', { name: 'Void', exact: true }).click();
  await savePhoneScreenshots(page, 'correction-void');
});

test('chain with a late entry, a void and no coordinates', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await page.route(CHAIN_URL, async (route) => {
    const chain = await (await route.fetch()).json();
    const [loadOut, receive] = chain.transactions;
    const correction = {
      id: receive.id,
      kind: 'void',
      reason: 'Wrong truck',
      userName: 'Ana Silva',
      createdAt: receive.receivedAt,
    };
    const transactions = [
      { ...loadOut, isLateEntry: true, lat: null, lng: null, photoIds: [] },
      { ...receive, isVoided: true, corrections: [correction] },
    ];
    await route.fulfill({ json: { ...chain, transactions, anomalies: [] } });
  });
  await openUnit(page, 'TL-21003');
  await expect(page.getByText('Late entry')).toBeVisible();
  await savePhoneScreenshots(page, 'unit-voided');
});

test('unit that does not exist', async ({ openPhone }) => {
  const { page } = await openPhone(SUPERVISOR);
  await searchUnits(page, 'TL-33999');
  await page.getByRole('textbox', { name: 'Type or scan an ID' }).press('Enter');
  await expect(page.getByText(/^This project has no record/)).toBeVisible();
  await savePhoneScreenshots(page, 'unit-not-found');
});

test('unit that is not at the user’s locations', async ({ openPhone }) => {
  const { page } = await openPhone({
    username: 'k.diallo@canal',
    location: locations.ridgeLandfill,
  });
  await openUnit(page, 'TL-21006');
  await expect(page.getByText('Not at your locations')).toBeVisible();
  await savePhoneScreenshots(page, 'unit-elsewhere');
});

test('local history', async ({ openPhone }) => {
  const { page, setControls } = await openPhone(SUPERVISOR);
  await setControls({ isOnline: false });
  await recordLoadOut(page, { unitId: 'TL-33901' });
  await showChain(page, 'TL-33901');
  await savePhoneScreenshots(page, 'unit-local');
});

for (const [state, handleRoute] of SERVER_STATES) {
  test(`unit chain, ${state}`, async ({ openPhone }) => {
    const { page } = await openPhone(SUPERVISOR);
    await page.route(CHAIN_URL, handleRoute);
    await openUnit(page, 'TL-21001');
    await savePhoneScreenshots(page, `unit-${state}`);
  });
}
