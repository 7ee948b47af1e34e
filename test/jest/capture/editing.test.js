import { act, screen, waitFor } from '@testing-library/react-native';
import { chooseLocation, selectQueueCounts, syncNow } from '../../../src/redux';
import { createFakeApi, locations, otherConfiguration, txTypes, users } from '../../fakes/api';
import { openTab, pressButton, renderSignedInApp, typeText } from '../renderApp';
import { fillLoadOut, openCapture, readTransactions, saveForm } from './captureActions';

const openFailedItem = async () => {
  const app = await openCapture();
  await fillLoadOut('TL-10001');
  await saveForm();
  const [original] = await readTransactions(app.store);
  app.server.rejectTransaction = () => ({ code: 'invalidValue', reason: 'gross is not valid' });
  app.server.isOffline = false;
  await act(() => app.store.dispatch(syncNow()));

  await openTab('Queue');
  await pressButton(/TL-10001/);
  await pressButton(/^Edit/);
  await screen.findByDisplayValue('34.62');
  return { ...app, original };
};

test('an edited item is pending under a new ID, with its time, position and photo', async () => {
  const { store, original } = await openFailedItem();
  await typeText('Gross weight', '33');
  await pressButton('Save changes');
  await waitFor(() =>
    expect(selectQueueCounts(store.getState())).toMatchObject({ pending: 1, failed: 0 }),
  );

  const [edited] = await readTransactions(store);
  expect(edited).toEqual({
    ...original,
    id: edited.id,
    originalTransactionId: original.id,
    values: { gross: 33, tare: 13.1 },
  });
  expect(edited.id).not.toBe(original.id);
});

test('saving returns to the Queue', async () => {
  await openFailedItem();
  await pressButton('Save changes');

  expect(await screen.findByRole('button', { name: /^TL-10001$/ })).toHaveTextContent(/Pending/);
});

test('leaving with changes asks first, and the item stays as it was', async () => {
  const { store, original } = await openFailedItem();
  await typeText('Gross weight', '33');
  await pressButton('Back');
  await pressButton('Discard changes');

  await waitFor(() => expect(screen.queryByDisplayValue('33')).not.toBeOnTheScreen());
  expect(await readTransactions(store)).toEqual([original]);
});

test('an item of another project is checked against the unit of its own project', async () => {
  const server = createFakeApi();
  const projectId = otherConfiguration.project.id;
  const [membership] = users.operator.memberships;
  server.updateUser(users.operator, { memberships: [membership, { ...membership, projectId }] });
  server.setUnit({ id: 'TL-10001', status: 'in_transit' });
  server.rejectTransaction = () => ({ code: 'invalidValue', reason: 'net is not valid' });
  const prepare = async (phone) => {
    await phone.syncNow();
    await phone.recordUnit(txTypes.receive, 'TL-10001');
    await phone.syncNow();
    await phone.dispatch(chooseLocation({ projectId, locationId: locations.landfill.id }));
  };
  await renderSignedInApp({ server, location: locations.landfill, isOnline: false, prepare });
  await openTab('Queue');
  await pressButton(/TL-10001/);
  await pressButton(/^Edit/);

  await pressButton('Save changes');

  expect(await screen.findByRole('button', { name: /^TL-10001$/ })).toHaveTextContent(/Pending/);
});
