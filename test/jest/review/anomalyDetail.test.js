import { screen } from '@testing-library/react-native';
import { createServerError, locations, rules, txTypes } from '../../fakes/api';
import { openTab, pressButton, typeText } from '../renderApp';
import { addAnomaly, addTransaction, emitEvent, renderSeededApp } from './serverRecords';

const openAnomaly = async (members, transactionMembers) => {
  const app = await renderSeededApp((server) =>
    addAnomaly(server, addTransaction(server, transactionMembers), members),
  );
  await openTab('Anomalies');
  await pressButton(/TL-10001/);
  await screen.findByText('History');
  return { ...app, anomaly: app.server.anomalies[0] };
};

test('the detail shows the fact, the rule, the transaction, the map and the photos', async () => {
  await openAnomaly({}, { photoIds: ['first-photo', 'second-photo'] });

  expect(screen.getByRole('heading', { name: '2.0 km from the site' })).toBeOnTheScreen();
  expect(screen.getByText(rules.geofence.message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'TL-10001' })).toHaveTextContent(
    /TL-10001.*Weigh.*20\.00.t.*Ben Okafor/,
  );
  expect(
    screen.getByRole('img', { name: 'Map of 1 recorded position. Sites: North pit' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo/ })).toHaveLength(2);
});

test('the transaction opens its chain', async () => {
  await openAnomaly();

  await pressButton(/^TL-10001/);

  expect(await screen.findByRole('heading', { name: 'TL-10001' })).toBeOnTheScreen();
});

describe('review', () => {
  test('acceptance check 10: Resolve is refused without a comment, and resolves with one', async () => {
    const { anomaly } = await openAnomaly();

    await typeText('Comment', '   ');
    await pressButton('Resolve');
    expect(screen.getByText('Add a comment before you resolve this.')).toBeOnTheScreen();
    expect(anomaly.status).toBe('open');

    await typeText('Comment', 'Weighed at the public scale.');
    await pressButton('Resolve');
    expect(await screen.findByText('Anomaly resolved')).toBeOnTheScreen();
    expect(anomaly).toMatchObject({ status: 'resolved', comment: 'Weighed at the public scale.' });
  });

  test('Acknowledge is refused without a comment', async () => {
    const { anomaly } = await openAnomaly();

    await pressButton('Acknowledge');

    expect(screen.getByText('Add a comment before you acknowledge this.')).toBeOnTheScreen();
    expect(anomaly.status).toBe('open');
  });

  test('an acknowledgement joins the history with its author and comment', async () => {
    await openAnomaly();

    await typeText('Comment', 'Calling the driver.');
    await pressButton('Acknowledge');

    expect(await screen.findByText(/Acknowledged by Sam Tremblay/)).toBeOnTheScreen();
    expect(screen.getByText('Calling the driver.')).toBeOnTheScreen();
  });

  test('a comment over 2,000 characters is refused', async () => {
    const { anomaly } = await openAnomaly();

    await typeText('Comment', 'x'.repeat(2001));
    await pressButton('Resolve');

    expect(screen.getByText('Keep the comment to 2,000 characters.')).toBeOnTheScreen();
    expect(anomaly.status).toBe('open');
  });

  test('a typed comment survives a failed request', async () => {
    const { server } = await openAnomaly();
    server.refusals.updateAnomaly = createServerError(500, 'internalError');

    await typeText('Comment', 'Weighed at the public scale.');
    await pressButton('Resolve');

    expect(await screen.findByText(/^Not saved\. The server has a problem/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Weighed at the public scale.');
  });

  test('a typed comment survives a resolution by someone else', async () => {
    const { server, anomaly } = await openAnomaly();
    await typeText('Comment', 'Half a thought');

    anomaly.status = 'resolved';
    await emitEvent(server, 'anomalies');

    await screen.findByText('Warning · Resolved');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Half a thought');
  });

  test('leaving with a typed comment asks first', async () => {
    await openAnomaly();
    await typeText('Comment', 'Half a thought');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Half a thought');
  });

  test('Resolve returns to the list, which drops the anomaly', async () => {
    await openAnomaly();
    await typeText('Comment', 'Weighed at the public scale.');

    await pressButton('Resolve');

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('custody', () => {
  const overdueMembers = {
    kind: 'maxGapHours',
    measurement: {
      hours: 26,
      maxHours: 24,
      hasArrived: false,
      destinationLocationId: locations.landfill.id,
    },
  };

  test('an overdue anomaly shows when the destination last synced', async () => {
    await openAnomaly(
      { ...overdueMembers, destinationLastSyncAt: '2027-01-08T12:00:00Z' },
      { txType: txTypes.loadOut },
    );

    expect(screen.getByText(/^East landfill last synced .*Jan/)).toBeOnTheScreen();
  });

  test('an overdue anomaly says when the destination has no synced phone', async () => {
    await openAnomaly(overdueMembers, { txType: txTypes.loadOut });

    expect(screen.getByText('No phone at East landfill has synced recently')).toBeOnTheScreen();
  });

  test('an exception shows its reason', async () => {
    await openAnomaly({ overrideReason: 'Paper ticket shown' });

    expect(screen.getByText('Paper ticket shown')).toBeOnTheScreen();
  });

  test('a cleared anomaly says why it is resolved, and has no form', async () => {
    const { server, anomaly } = await openAnomaly();

    Object.assign(anomaly, { status: 'resolved', isCleared: true });
    await emitEvent(server, 'anomalies');

    expect(await screen.findByText(/^This no longer applies/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Comment')).not.toBeOnTheScreen();
  });
});
