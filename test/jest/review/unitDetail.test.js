import { screen, waitFor } from '@testing-library/react-native';
import {
  configuration,
  createServerError,
  locations,
  txTypes,
  unitTypes,
  users,
} from '../../fakes/api';
import { pressButton, setConnection } from '../renderApp';
import {
  addAnomaly,
  addTransaction,
  emitEvent,
  listTexts,
  openUnit,
  renderSeededApp,
} from './serverRecords';

const { landfill } = locations;

const seedLoadOut = (server, members) =>
  addTransaction(server, { txType: txTypes.loadOut, ...members });

const openChain = async (seed, options) => {
  const app = await renderSeededApp(seed, options);
  await openUnit('TL-10001');
  return app;
};

const expectSteps = (titles) =>
  waitFor(() => expect(listTexts(/^(Load out|Weigh|Receive|Dispose)$/)).toEqual(titles));

test('the chain lists its transactions in order, under a map of their positions', async () => {
  await openChain((server) => {
    seedLoadOut(server);
    addTransaction(server, { txType: txTypes.receive, location: landfill });
    addTransaction(server, { txType: txTypes.dispose, location: landfill });
  });

  await expectSteps(['Load out', 'Receive', 'Dispose']);
  expect(
    screen.getByRole('img', {
      name: 'Map of 3 recorded positions. Sites: North pit, East landfill',
    }),
  ).toBeOnTheScreen();
});

test('a step shows its net quantity, location, author, destination and values', async () => {
  await openChain((server) =>
    seedLoadOut(server, {
      values: { gross: 34.6, tare: 13.1, isCovered: false },
      destinationLocationId: landfill.id,
    }),
  );

  const step = await screen.findByRole('button', { name: /^Load out/ });

  for (const text of [
    '21.50 t',
    'North pit',
    'Ben Okafor',
    'To East landfill',
    'Tare 13.10 t',
    'Load covered No',
  ]) {
    expect(step).toHaveTextContent(text, { exact: false });
  }
});

test('a chain with no coordinates says so in place of the map', async () => {
  await openChain((server) => seedLoadOut(server, { lat: null, lng: null }));

  expect(await screen.findByText('No GPS position to show on a map.')).toBeOnTheScreen();
});

test('a removed type is named by the version that it was captured under', async () => {
  await openChain((server) => {
    addTransaction(server);
    server.publishConfiguration({ ...configuration, txTypes: [txTypes.loadOut] });
  });

  await expectSteps(['Weigh']);
});

test('a unit outside the user’s locations shows its status and no chain', async () => {
  await openChain((server) => {
    seedLoadOut(server);
    Object.assign(server.refusals, {
      getUnitChain: createServerError(404, 'notFound'),
      listUnitStatuses: createServerError(500, 'internalError'),
    });
  });

  expect(await screen.findByText('Not at your locations')).toBeOnTheScreen();
  expect(screen.getByText('In transit')).toBeOnTheScreen();
});

test('a live update adds the new step', async () => {
  const { server } = await openChain(seedLoadOut);
  await expectSteps(['Load out']);

  addTransaction(server, { txType: txTypes.receive, location: landfill });
  await emitEvent(server, 'transactions');

  await expectSteps(['Load out', 'Receive']);
});

describe('anomalies', () => {
  const seedAnomaly = (server) => addAnomaly(server, seedLoadOut(server));

  test('a supervisor opens one from its step', async () => {
    await openChain(seedAnomaly);

    await pressButton(/2\.0.km from the site/);

    expect(await screen.findByText('Warning · Open')).toBeOnTheScreen();
  });

  test('an operator sees it marked, with no link', async () => {
    await openChain(seedAnomaly, { user: users.operator });

    expect(await screen.findByText('2.0 km from the site')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /from the site/ })).not.toBeOnTheScreen();
  });

  test('a cleared one is not marked', async () => {
    await openChain((server) =>
      addAnomaly(server, seedLoadOut(server), { status: 'resolved', isCleared: true }),
    );
    await expectSteps(['Load out']);

    expect(screen.queryByText(/from the site/)).not.toBeOnTheScreen();
  });
});

describe('this phone’s transactions', () => {
  const recordReceive = async (phone) => {
    await phone.syncNow();
    await phone.recordUnit(txTypes.receive, 'TL-10001');
  };
  const seedRefusingServer = (server) => {
    seedLoadOut(server);
    Object.assign(server.refusals, { postTransaction: createServerError(500, 'internalError') });
  };

  test('an unsent one follows the server’s chain, marked pending, and sets the status', async () => {
    await openChain(seedRefusingServer, { location: landfill, prepare: recordReceive });

    await expectSteps(['Load out', 'Receive']);
    expect(await screen.findByRole('button', { name: 'Pending' })).toHaveTextContent(
      /^Receive.*Pending/,
    );
    expect(screen.getByText('Received')).toBeOnTheScreen();
  });

  test('a rejected one shows the reason and does not set the status', async () => {
    const seedRejectingServer = (server) => {
      seedLoadOut(server);
      Object.assign(server, { rejectTransaction: () => ({ code: 'typeRemoved', reason: '' }) });
    };
    await openChain(seedRejectingServer, { location: landfill, prepare: recordReceive });

    expect(await screen.findByText('Type no longer exists')).toBeOnTheScreen();
    expect(screen.getByText('In transit')).toBeOnTheScreen();
  });

  test('a sent one appears once', async () => {
    const { server } = await openChain(seedLoadOut, { location: landfill, prepare: recordReceive });
    await waitFor(() => expect(server.transactions.size).toBe(2));

    await expectSteps(['Load out', 'Receive']);
  });

  test('offline, only they are shown, with a note', async () => {
    await openChain(seedLoadOut, { location: landfill, prepare: recordReceive, isOnline: false });

    await expectSteps(['Receive']);
    expect(screen.getByText('Offline. Only this phone’s history is shown.')).toBeOnTheScreen();
  });

  test('the full chain returns with the connection', async () => {
    const app = await openChain(seedLoadOut, {
      location: landfill,
      prepare: recordReceive,
      isOnline: false,
    });

    await setConnection(app, true);

    await expectSteps(['Load out', 'Receive']);
  });
});

describe('custody', () => {
  test.each([
    [
      'an exception reason',
      { overrideReason: 'Paper ticket shown' },
      'Exception: Paper ticket shown',
    ],
    ['a refusal', { txType: txTypes.refuse, values: { reason: 'Too wet' } }, 'Refused: Too wet'],
    ['a late entry', { isLateEntry: true }, 'Late entry'],
  ])('%s is marked', async (name, members, expectedText) => {
    await openChain((server) => addTransaction(server, members));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a signature is drawn, with its signer', async () => {
    const driver = { signerName: 'R. Bouchard', strokes: [[10, 10, 200, 200]] };
    await openChain((server) =>
      addTransaction(server, { txType: txTypes.receive, values: { net: 20, driver } }),
    );

    expect(await screen.findByRole('img', { name: /R\. Bouchard/ })).toBeOnTheScreen();
  });

  test('a stockpile shows its balance, its origins and where its material went', async () => {
    await openChain((server) => {
      addTransaction(server, {
        txType: txTypes.merge,
        location: landfill,
        stockpileUnitId: 'SP-01',
      });
      server.setUnit({
        id: 'SP-01',
        unitTypeId: unitTypes.stockpile.id,
        status: 'new',
        provenance: {
          balance: 50,
          origins: [
            { locationId: locations.pit.id, quantity: 31, percent: 62 },
            { locationId: null, quantity: 19, percent: 38 },
          ],
          destinations: [
            { unitId: 'TL-10002', locationId: landfill.id, status: 'disposed', quantity: 18 },
          ],
        },
      });
    });

    await pressButton('Into SP-01');

    expect(await screen.findByText('50.00 t')).toBeOnTheScreen();
    expect(listTexts(/^(North pit|Unknown origin|\d+%)/)).toEqual([
      'North pit',
      '62%',
      'Unknown origin',
      '38%',
    ]);
    expect(screen.getByRole('button', { name: 'TL-10002' })).toHaveTextContent(
      /^TL-10002.*Disposed.*18\.00.t/,
    );
  });

  test('origins are not requested for a unit that never met a stockpile', async () => {
    const { server } = await openChain(seedLoadOut);
    await expectSteps(['Load out']);

    expect(server.requests.map(({ operation }) => operation)).not.toContain('getUnitOrigins');
  });
});
