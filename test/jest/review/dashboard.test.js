import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createId, HOUR_MS } from '../../../src/domain';
import {
  configuration,
  createServerError,
  locations,
  rules,
  txTypes,
  users,
} from '../../fakes/api';
import { openTab, pressButton, pressControl, restartApp, setConnection } from '../renderApp';
import {
  addAnomaly,
  addTransaction,
  emitEvent,
  listTexts,
  openUnit,
  renderSeededApp,
} from './serverRecords';

// It is still 14 March in the project's time zone, America/Toronto.
const NOW = Date.parse('2027-03-15T02:00:00Z');
const CAPTURED_AT = '2027-03-12T12:00:00Z';
const QUANTITY = /^[\d,.]+\st$/;

const seedTruck = (server) => {
  const addStep = (txType, location, values, minute) =>
    addTransaction(server, {
      txType,
      location,
      values,
      capturedAt: `2027-03-12T12:0${minute}:00Z`,
    });
  return [
    addStep(txTypes.loadOut, locations.pit, { gross: 20 }, 0),
    addStep(txTypes.weigh, locations.landfill, { net: 21.5 }, 1),
    addStep(txTypes.receive, locations.landfill, { net: 21.4 }, 2),
  ];
};

const renderAtNow = (seed, options) =>
  renderSeededApp(seed, {
    prepare: async (phone) => {
      Object.assign(phone.device, { clockOffsetMs: NOW - Date.now() });
      await phone.signIn(users.supervisor);
    },
    ...options,
  });

const openDashboard = async (seed = seedTruck, options = {}) => {
  const app = await renderAtNow(seed, options);
  await openTab('Dashboard');
  return app;
};

const expectRange = (server, range) =>
  waitFor(() =>
    expect(
      server.requests.findLast(({ operation }) => operation === 'getDashboard').parameters,
    ).toMatchObject(range),
  );

const pickDate = (date) =>
  act(async () => fireEvent(screen.getByTestId('date-picker'), 'dateChange', date));

describe('a truck recorded as 20 t, 21.5 t and 21.4 t is nowhere summed', () => {
  test('on the dashboard', async () => {
    await openDashboard();
    await screen.findByText('Quantity by location');

    expect(listTexts(QUANTITY)).toEqual(['20.00 t', '21.50 t', '21.40 t']);
    expect(screen.queryByText(/62\.9|42\.9|41\.[45]/)).not.toBeOnTheScreen();
  });

  test('in its chain', async () => {
    await renderAtNow(seedTruck);
    await openUnit('TL-10001');
    await screen.findByText('Receive');

    expect(new Set(listTexts(QUANTITY))).toEqual(new Set(['20.00 t', '21.50 t', '21.40 t']));
  });
});

test('volume is charted apart from mass', async () => {
  const total = { locationId: locations.pit.id, txTypeId: txTypes.loadOut.id };
  const quantityByLocation = [
    { ...total, quantityUnit: 't', quantity: 20 },
    { ...total, quantityUnit: 'm3', quantity: 12 },
  ];
  await openDashboard((server) =>
    Object.assign(server.operations, {
      getDashboard: () => ({
        unitsByStatus: [],
        transactionsPerDay: [],
        anomaliesByRule: [],
        quantityByLocation,
      }),
    }),
  );

  expect(await screen.findByText('Volume by location')).toBeOnTheScreen();
  expect(listTexts(/\s(t|m³)$/)).toEqual(['20.00 t', '12.00 m³']);
});

test('rules of one kind are told apart by their message', async () => {
  await openDashboard((server) => {
    const [loadOut, , receive] = seedTruck(server);
    addAnomaly(server, loadOut, { ruleId: rules.loadOutOnce.id, kind: 'requiredPrior' });
    addAnomaly(server, receive, { ruleId: rules.receiveNeedsLoadOut.id, kind: 'requiredPrior' });
  });

  expect(await screen.findByText(/· This load has already left/)).toBeOnTheScreen();
  expect(screen.getByText(/· Receive requires prior Load out/)).toBeOnTheScreen();
});

describe('values on tap', () => {
  test('a screen reader steps through the days', async () => {
    await openDashboard();
    const slider = screen.getByRole('adjustable', { name: 'Transactions a day' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ now: 1, text: /: 0$/ });
    expect(screen.getByText(/: 0$/)).toBeOnTheScreen();
  });

  test('a status shows its share', async () => {
    await openDashboard();

    await pressButton(/^Received/);

    expect(screen.getByText('1 (100%)')).toBeOnTheScreen();
  });
});

describe('date range', () => {
  test('the default is the last 14 days in the project’s time zone', async () => {
    const { server } = await openDashboard();

    await expectRange(server, { from: '2027-03-01', to: '2027-03-14' });
  });

  test('a preset applies at one tap', async () => {
    const { server } = await openDashboard();

    await pressButton(/^Date range/);
    await pressControl('radio', 'Last month');

    await expectRange(server, { from: '2027-02-01', to: '2027-02-28' });
  });

  test('a custom range takes both picked dates', async () => {
    const { server } = await openDashboard();
    await pressButton(/^Date range/);
    await pressControl('radio', 'Custom');

    await pickDate(new Date(2027, 0, 5));
    await pressControl('radio', /^To /);
    await pickDate(new Date(2027, 0, 20));
    await pressButton('Show these dates');

    await expectRange(server, { from: '2027-01-05', to: '2027-01-20' });
  });

  test('a reversed range cannot be applied', async () => {
    await openDashboard();
    await pressButton(/^Date range/);
    await pressControl('radio', 'Custom');

    await pressControl('radio', /^To /);
    await pickDate(new Date(2027, 0, 20));

    expect(screen.getByText('The first date is after the last.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Show these dates' })).toBeDisabled();
  });

  test('a range with no records offers to change the dates', async () => {
    await openDashboard(() => {});

    await pressButton('Change the dates');

    expect(screen.getByRole('radio', { name: 'Last 30 days' })).toBeOnTheScreen();
  });
});

test('a live update refetches the figures', async () => {
  const { server } = await openDashboard();
  await screen.findByText('20.00 t');

  addTransaction(server, { txType: txTypes.loadOut, unitId: 'TL-10002', capturedAt: CAPTURED_AT });
  await emitEvent(server, 'transactions');

  expect(await screen.findByText('40.00 t')).toBeOnTheScreen();
});

describe('without the server', () => {
  test('after an offline restart, the last figures show with their stamp', async () => {
    const app = await openDashboard();
    await screen.findByText('20.00 t');
    await setConnection(app, false);

    await restartApp(app);
    await openTab('Dashboard');

    expect(
      await screen.findByText(/^Offline\. Figures for .*Mar.* – .*Mar.*, as of .*Mar/),
    ).toBeOnTheScreen();
    expect(screen.getByText('20.00 t')).toBeOnTheScreen();
  });

  test('with no stored figures, it says that it needs a connection', async () => {
    await openDashboard(seedTruck, { isOnline: false });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('a server error offers a retry', async () => {
    await openDashboard((server) =>
      Object.assign(server.refusals, { getDashboard: createServerError(500, 'internalError') }),
    );

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('loads in transit', () => {
  const overdueRule = {
    id: createId(),
    kind: 'maxGapHours',
    params: { statuses: ['in_transit'], maxHours: 24 },
    severity: 'warn',
    message: 'A load must arrive within 24 hours.',
  };

  const seedDispatches = (server) =>
    Object.entries({ 'TL-10001': 26.5, 'TL-10002': 3.5 }).forEach(([id, hours]) => {
      const dispatchedAt = new Date(NOW - hours * HOUR_MS).toISOString();
      server.setUnit({
        id,
        status: 'in_transit',
        statusSince: dispatchedAt,
        dispatchedAt,
        originLocationId: locations.pit.id,
        destinationLocationId: locations.landfill.id,
      });
    });

  test('each shows its route and its time on the road, and an overdue one is marked', async () => {
    await openDashboard(seedDispatches, { changes: { rules: [overdueRule] } });

    await pressButton(/^2 in transit, longest 26.h/);

    expect(
      await screen.findByRole('button', {
        name: 'TL-10001',
      }),
    ).toHaveTextContent(/TL-10001.*North pit to East landfill.*26.h.*Overdue/);
    expect(screen.getByRole('button', { name: 'TL-10002' })).toHaveTextContent(/TL-10002.*3.h$/);
  });

  test('they are absent from a project without destinations', async () => {
    const plainTypes = configuration.txTypes.map(({ destinationMode, ...txType }) => txType);
    await openDashboard(seedTruck, { changes: { txTypes: plainTypes } });
    await screen.findByText('Units by status');

    expect(screen.queryByText(/in transit/)).not.toBeOnTheScreen();
  });
});
