import { act, screen, waitFor } from '@testing-library/react-native';
import ListRow from '../../../src/components/lists/listRow';
import { DAY_MS } from '../../../src/domain';
import { loadQueueItem, selectQueueRows } from '../../../src/redux';
import { txTypes } from '../../fakes/api';
import {
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
  setConnection,
  typeText,
} from '../renderApp';
import { pressSyncNow } from './pressSyncNow';
import { recordEachState, recordRejectedItem } from './records';

const UNIT_ID = /^TL-\d+$/;

const listTexts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);

const openQueue = async (options) => {
  const app = await renderSignedInApp(options);
  await openTab('Queue');
  return app;
};

// The device has a connection, but the server is unreachable, so only "Sync now" sends at once.
const openQueueWithBacklog = (unitIds) =>
  openQueue({
    prepare: async (phone) => {
      for (const unitId of unitIds) await phone.recordUnit(txTypes.loadOut, unitId);
      Object.assign(phone.server, { isOffline: true });
    },
  });

test('acceptance check 4: "Sync now" sends 3 pending items and their photos get remote handles', async () => {
  const { server, store } = await openQueueWithBacklog(['TL-10001', 'TL-10002', 'TL-10003']);
  await screen.findByRole('checkbox', { name: 'Pending, 3' });

  await pressSyncNow(server);

  expect(await screen.findByText('3 records sent')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Sent, 3' })).toBeOnTheScreen();
  const items = await Promise.all(
    selectQueueRows(store.getState()).map(({ id }) => store.dispatch(loadQueueItem(id))),
  );
  expect(items.map(({ photos }) => photos[0].remoteHandle)).toEqual(
    Array(3).fill(expect.any(String)),
  );
});

test('a "Sync now" that cannot reach the server says what is still waiting', async () => {
  await openQueueWithBacklog(['TL-10001']);

  await pressButton('Sync now');

  expect(await screen.findByText('1 record is still waiting')).toBeOnTheScreen();
});

test('"Sync now" is offered only with a connection', async () => {
  const app = await openQueue({ isOnline: false, prepare: recordEachState });
  expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull();

  await setConnection(app, true);

  expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});

test('a sync in progress shows its position', async () => {
  const { server } = await openQueueWithBacklog(['TL-10001', 'TL-10002']);
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  server.beforeRequest = ({ operation }) => operation === 'uploadPhoto' && release;

  await pressSyncNow(server);

  expect(await screen.findByRole('progressbar', { name: 'Sending 1 of 2' })).toBeOnTheScreen();
  await act(async () => releaseRequests());
});

test('an empty queue leads to Capture', async () => {
  await openQueue();

  await pressButton('Record a load');

  expect(screen.getByRole('tab', { name: 'Capture' })).toBeSelected();
});

test('the tab badge counts pending and failed items', async () => {
  await openQueue({ isOnline: false, prepare: recordEachState });

  expect(screen.getByRole('tab', { name: 'Queue, 2' })).toBeOnTheScreen();
});

test('failed items come first, then the others by day, newest first', async () => {
  await openQueue({
    isOnline: false,
    prepare: async (phone) => {
      await phone.recordUnit(txTypes.weigh, 'TL-10001', { capturedAt: Date.now() - DAY_MS });
      await recordRejectedItem(phone, 'TL-10002');
      await phone.recordUnit(txTypes.weigh, 'TL-10003');
    },
  });

  expect(listTexts(/^(TL-\d+|Needs your attention|Today|Yesterday)$/)).toEqual([
    'Needs your attention',
    'TL-10002',
    'Today',
    'TL-10003',
    'Yesterday',
    'TL-10001',
  ]);
});

test('the day headings change when the app returns to the foreground on the next day', async () => {
  const { device } = await openQueue({
    isOnline: false,
    prepare: (phone) => phone.recordUnit(txTypes.weigh, 'TL-10001'),
  });

  device.clockOffsetMs = DAY_MS;
  await act(async () => device.isForeground.set(true));

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test.each([
  ['Sent', 'TL-10001'],
  ['Failed', 'TL-10002'],
  ['Pending', 'TL-10003'],
])('the %s count filters the list', async (label, expectedUnitId) => {
  await openQueue({ isOnline: false, prepare: recordEachState });

  await pressControl('checkbox', `${label}, 1`);

  expect(listTexts(UNIT_ID)).toEqual([expectedUnitId]);
});

test('the search box filters the list by part of a unit ID', async () => {
  await openQueue({ isOnline: false, prepare: recordEachState });

  await typeText('Search a unit ID', ' 003');

  expect(listTexts(UNIT_ID)).toEqual(['TL-10003']);
});

test('the list is unfiltered after a search of the whole project', async () => {
  await openQueue({
    isOnline: false,
    prepare: (phone) => phone.recordUnit(txTypes.weigh, 'TL-10001'),
  });
  await typeText('Search a unit ID', 'TL-9');
  await pressButton('Search the whole project');

  await pressButton('Back');

  await waitFor(() => expect(listTexts(UNIT_ID)).toEqual(['TL-10001']));
});

test('the sync of one item does not render the other rows again', async () => {
  const app = await openQueue({
    isOnline: false,
    prepare: async (phone) => {
      await phone.saveForm(phone.createBatchForm(5));
      await phone.syncNow();
      await phone.recordUnit(txTypes.weigh, 'TL-20001');
    },
  });
  // A row that renders passes a new props object to its ListRow.
  const listRowProps = () => screen.UNSAFE_getAllByType(ListRow).map(({ props }) => props);
  const propsBefore = listRowProps();

  await setConnection(app, true);
  await screen.findByRole('checkbox', { name: 'Sent, 6' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled());

  const renderedRows = listRowProps().filter((props) => !propsBefore.includes(props));
  expect(propsBefore).toHaveLength(6);
  expect(renderedRows.map(({ title }) => title)).toEqual(['TL-20001']);
});
