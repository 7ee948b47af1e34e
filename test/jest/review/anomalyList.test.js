import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';
import { computeDistanceM, createId, DAY_MS } from '../../../src/domain';
import { createServerError, locations, txTypes, users } from '../../fakes/api';
import { fillLoadOut } from '../capture/captureActions';
import {
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
  setConnection,
  typeText,
} from '../renderApp';
import { addAnomaly, addTransaction, emitEvent, listTexts, renderSeededApp } from './serverRecords';

const UNIT_ID = /^TL-\d+$/;

const seedAnomaly = (server, unitId, members, transactionMembers) =>
  addAnomaly(server, addTransaction(server, { unitId, ...transactionMembers }), members);

const openAnomalies = async (seedServer, options) => {
  const app = await renderSeededApp(seedServer, options);
  await openTab('Anomalies');
  return app;
};

const chooseFilter = async (filter, option) => {
  await pressButton(new RegExp(`^${filter}`));
  await pressControl('radio', new RegExp(`^${option}`));
};

const expectUnits = (unitIds) => waitFor(() => expect(listTexts(UNIT_ID)).toEqual(unitIds));

test('acceptance check 6: a capture 2 km away saves with a warning, and the supervisor sees an open anomaly', async () => {
  const { server, device } = await renderSignedInApp();
  await act(async () =>
    device.position.set({ lat: locations.pit.lat + 0.018, lng: locations.pit.lng }),
  );
  await fillLoadOut('TL-10001');
  await pressButton('Save load out');
  expect(await screen.findByText(/TL-10001 saved/)).toBeOnTheScreen();
  expect(screen.getByText(/Recorded away from the site/)).toBeOnTheScreen();
  await waitFor(() => expect(server.transactions.size).toBe(1));
  screen.unmount();

  // The fake has no rule logic, so the test raises the anomaly from the position that was sent.
  const [transaction] = server.transactions.values();
  const distanceM = computeDistanceM(transaction, locations.pit);
  addAnomaly(server, transaction, { measurement: { distanceM, radiusM: 200 } });
  await renderSignedInApp({ server, user: users.supervisor });
  await openTab('Anomalies');
  await pressButton('2.0 km from the site');

  expect(transaction.ruleWarnings).toEqual(['Recorded away from the site.']);
  expect(await screen.findByText('Warning · Open')).toBeOnTheScreen();
});

describe('filters', () => {
  const seedServer = (server) => {
    seedAnomaly(server, 'TL-10001');
    seedAnomaly(server, 'TL-10002', { severity: 'serverFlag' });
    seedAnomaly(server, 'TL-10003', {}, { location: locations.landfill });
    seedAnomaly(server, 'TL-10004', { status: 'resolved' });
  };

  test('the list starts with the open anomalies, newest first', async () => {
    await openAnomalies(seedServer);

    await expectUnits(['TL-10003', 'TL-10002', 'TL-10001']);
  });

  test.each([
    ['Status', 'Resolved', ['TL-10004']],
    ['Location', 'East landfill', ['TL-10003']],
    ['Severity', 'Flag', ['TL-10002']],
  ])('%s “%s” narrows the list', async (filter, option, unitIds) => {
    await openAnomalies(seedServer);

    await chooseFilter(filter, option);

    await expectUnits(unitIds);
  });

  test('filters that match nothing offer to show everything', async () => {
    await openAnomalies(seedServer);
    await chooseFilter('Status', 'Acknowledged');

    await pressButton('Show all anomalies');

    await expectUnits(['TL-10004', 'TL-10003', 'TL-10002', 'TL-10001']);
  });
});

test('anomalies are banded by day', async () => {
  await openAnomalies((server) => {
    seedAnomaly(server, 'TL-10001', {
      occurredAt: new Date(Date.now() - 5 * DAY_MS).toISOString(),
    });
    seedAnomaly(server, 'TL-10002', {
      occurredAt: new Date(Date.now() - 9 * DAY_MS).toISOString(),
    });
  });
  await expectUnits(['TL-10001', 'TL-10002']);

  const dayHeadings = screen.getAllByRole('heading', { name: /\d/ });

  expect(dayHeadings).toHaveLength(2);
});

test('the end of the list loads the next page', async () => {
  await openAnomalies((server) => {
    for (let index = 0; index < 60; index += 1) seedAnomaly(server, `TL-${10000 + index}`);
  });
  await screen.findByText('TL-10059');
  const getList = () => screen.UNSAFE_getByType(FlashList).props;

  await act(async () => getList().onEndReached());

  await waitFor(() => expect(getList().data.filter(({ anomaly }) => anomaly)).toHaveLength(60));
});

test('the tab counts the open anomalies', async () => {
  await renderSeededApp((server) => {
    seedAnomaly(server, 'TL-10001');
    seedAnomaly(server, 'TL-10002');
  });

  expect(await screen.findByRole('tab', { name: 'Anomalies, 2' })).toBeOnTheScreen();
});

test('a live update adds the row and raises the count', async () => {
  const { server } = await openAnomalies(() => {});
  await screen.findByText('Nothing to review');

  seedAnomaly(server, 'TL-10001');
  await emitEvent(server, 'anomalies');

  expect(await screen.findByText('TL-10001')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Anomalies, 1' })).toBeOnTheScreen();
});

test('without a live update, returning to the tab refetches the list', async () => {
  const { server } = await openAnomalies(() => {});
  await screen.findByText('Nothing to review');
  await openTab('Settings');

  seedAnomaly(server, 'TL-10001');
  await openTab('Anomalies');

  expect(await screen.findByText('TL-10001')).toBeOnTheScreen();
});

test('an anomaly whose earlier step has not arrived says so', async () => {
  await openAnomalies((server) => seedAnomaly(server, 'TL-10001', { isWaitingForSync: true }));

  expect(await screen.findByText('Waiting for the other phone to sync')).toBeOnTheScreen();
});

test('a group is one row, and one comment resolves all of it', async () => {
  const members = {
    ruleId: null,
    kind: 'clockSkew',
    measurement: { skewSeconds: -2520 },
    groupKey: createId(),
  };
  const { server } = await openAnomalies((fake) =>
    ['TL-10001', 'TL-10002', 'TL-10003'].map((unitId) => seedAnomaly(fake, unitId, members)),
  );
  await pressButton('3 anomalies from one phone');

  await typeText('Comment', 'Clock set again.');
  await pressButton('Resolve all');

  expect(await screen.findByText('3 anomalies resolved')).toBeOnTheScreen();
  expect(server.anomalies.map(({ status, comment }) => [status, comment])).toEqual(
    Array(3).fill(['resolved', 'Clock set again.']),
  );
});

describe('without the server', () => {
  test('offline, the list says that it needs a connection', async () => {
    await openAnomalies(() => {}, { isOnline: false });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('a loaded list stays when the connection drops, with a warning', async () => {
    const app = await openAnomalies((server) => seedAnomaly(server, 'TL-10001'));
    await screen.findByText('TL-10001');

    await setConnection(app, false);

    expect(screen.getByText('Offline. This may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('TL-10001')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { server } = await openAnomalies((fake) => {
      seedAnomaly(fake, 'TL-10001');
      Object.assign(fake.refusals, { listAnomalies: createServerError(500, 'internalError') });
    });
    await screen.findByText('This could not be loaded');

    server.refusals = {};
    await pressButton('Try again');

    expect(await screen.findByText('TL-10001')).toBeOnTheScreen();
  });
});

const QUANTITIES = { dispatchedQuantity: 22.1, receivedQuantity: 19.01, quantityUnit: 't' };

test.each([
  ['requiredPrior', { priorStatus: 'new' }, 'Receive with no earlier record'],
  ['forbiddenPrior', { priorStatus: 'in_transit' }, 'Receive while “In transit”'],
  [
    'maxValue',
    { fieldKey: 'net', value: 41.5, limitValue: 40 },
    'Net weight 41.50 t, above 40.00 t',
  ],
  ['minValue', { fieldKey: 'net', value: 0, limitValue: 1 }, 'Net weight 0.00 t, below 1.00 t'],
  ['duplicateWithinMinutes', { minutes: 4 }, 'Receive repeated after 4 min'],
  ['maxGapHours', { hours: 26.2, hasArrived: false }, 'Not arrived after 26 h'],
  ['maxGapHours', { hours: 30, hasArrived: true }, 'Arrived after 30 h'],
  ['destinationMatch', { expectedLocationId: locations.landfill.id }, 'Expected at East landfill'],
  ['maxQuantityDifference', { ...QUANTITIES, percent: 14 }, '14% less on arrival'],
  ['clockSkew', { skewSeconds: -2520 }, 'Phone clock 42 min fast'],
  ['clockSkew', { skewSeconds: 0 }, 'Phone clock is wrong'],
  ['gpsInaccurate', { accuracyM: 340 }, 'GPS accurate only to 340 m'],
  ['gpsMissing', {}, 'No GPS position'],
  [
    'stockpileOverdrawn',
    { stockpileUnitId: 'SP-01', excessQuantity: 3, quantityUnit: 't' },
    '3.00 t more than SP-01 held',
  ],
  ['kindOfANewerServer', {}, 'Anomaly'],
])('a %s anomaly that measured %j reads “%s”', async (kind, measurement, expectedText) => {
  await openAnomalies((server) =>
    seedAnomaly(server, 'TL-10001', { kind, measurement }, { txType: txTypes.receive }),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
