import { AppError, encodeTicket } from '../../../src/domain';
import {
  loadLocalHistory,
  lookUpUnit,
  readScan,
  selectIncomingUnits,
  selectStockpiles,
} from '../../../src/redux';
import { createServerError, locations, otherConfiguration, txTypes, users } from '../../fakes/api';
import { launchSignedInPhone, stopPhones } from './testPhone';

afterEach(stopPhones);

const UNIT_ID = 'TL-10001';

const getStatus = async (phone) => (await phone.dispatch(lookUpUnit({ unitId: UNIT_ID }))).status;

const dispatchLoad = async () => {
  const pitPhone = await launchSignedInPhone();
  const { server } = pitPhone;
  const landfillPhone = await launchSignedInPhone({
    server,
    user: users.secondOperator,
    location: locations.landfill,
  });
  const loadOut = await pitPhone.recordUnit(txTypes.loadOut, UNIT_ID, {
    destinationLocationId: locations.landfill.id,
    capturedAt: Date.now() - 60_000,
  });
  return { pitPhone, landfillPhone, server, loadOut };
};

describe('the known status', () => {
  test('comes from the download, so that another phone can receive a load', async () => {
    const { pitPhone, landfillPhone, loadOut } = await dispatchLoad();
    await pitPhone.syncNow();
    await landfillPhone.syncNow();

    const receive = await landfillPhone.recordUnit(txTypes.receive, UNIT_ID);

    expect(receive.previousTransactionId).toBe(loadOut.id);
  });

  test('comes from the server when a scanned unit is looked up online', async () => {
    const { pitPhone, landfillPhone, server } = await dispatchLoad();
    await pitPhone.syncNow();
    server.refusals.listUnitStatuses = createServerError(500, 'internalError');
    landfillPhone.device.isOnline.set(true);

    expect(await getStatus(landfillPhone)).toBe('in_transit');
  });

  test('is the local one when the lookup fails', async () => {
    const { pitPhone, server } = await dispatchLoad();
    server.isOffline = true;
    pitPhone.device.isOnline.set(true);

    expect(await getStatus(pitPhone)).toBe('in_transit');
  });

  test('includes a sent item until a download completes', async () => {
    const { pitPhone, server } = await dispatchLoad();
    server.refusals.listUnitStatuses = new AppError('offline');

    await pitPhone.syncNow();

    expect(await getStatus(pitPhone)).toBe('in_transit');
  });

  test('follows the server once a download covers the sent item', async () => {
    const { pitPhone, server } = await dispatchLoad();
    await pitPhone.syncNow();
    server.setUnit({ id: UNIT_ID, status: 'disposed' });

    await pitPhone.syncNow();

    expect(await getStatus(pitPhone)).toBe('disposed');
  });

  test('ignores a failed item', async () => {
    const { pitPhone, server } = await dispatchLoad();
    server.rejectTransaction = () => ({ code: 'invalidValue', reason: 'Wrong.' });

    await pitPhone.syncNow();

    expect(await getStatus(pitPhone)).toBe('new');
  });

  test('keeps the order of capture when the clock resets to 1970', async () => {
    const { pitPhone, loadOut } = await dispatchLoad();
    pitPhone.device.clockOffsetMs = -Date.now();

    const first = await pitPhone.recordUnit(txTypes.weigh, UNIT_ID);
    const second = await pitPhone.recordUnit(txTypes.weigh, UNIT_ID);

    const history = await pitPhone.dispatch(loadLocalHistory({ unitId: UNIT_ID }));
    expect(history.map(({ id }) => id)).toEqual([loadOut.id, first.id, second.id]);
  });
});

test('an interrupted status download resumes after its last page', async () => {
  const phone = await launchSignedInPhone();
  const { server } = phone;
  for (let index = 0; index < 1500; index += 1)
    server.setUnit({ id: `TL-${10000 + index}`, status: 'received' });
  server.beforeRequest = ({ parameters }) => {
    if (parameters.cursor === '1000') throw new AppError('offline');
  };
  await phone.syncNow();
  Object.assign(server, { beforeRequest: () => {}, requests: [] });

  await phone.syncNow();

  expect(server.requests.map(({ parameters }) => parameters.cursor).filter(Boolean)).toEqual([
    '1000',
  ]);
  expect(await getStatus(phone)).toBe('received');
});

describe('a ticket', () => {
  test('lets Receive pass when neither phone has synced', async () => {
    const { landfillPhone, loadOut } = await dispatchLoad();

    const { unitId } = await landfillPhone.dispatch(readScan(encodeTicket(loadOut)));
    const receive = await (await landfillPhone.restart()).recordUnit(txTypes.receive, unitId);

    expect(receive).toMatchObject({ previousTransactionId: loadOut.id, ruleWarnings: [] });
  });

  test('cannot be used for a second Receive', async () => {
    const { landfillPhone, loadOut } = await dispatchLoad();
    await landfillPhone.dispatch(readScan(encodeTicket(loadOut)));
    await landfillPhone.recordUnit(txTypes.receive, UNIT_ID);
    await landfillPhone.syncNow();

    await landfillPhone.dispatch(readScan(encodeTicket(loadOut)));

    expect(await getStatus(landfillPhone)).toBe('received');
  });

  test('from a clock that is ahead is dropped once the server has its dispatch', async () => {
    const { pitPhone, landfillPhone, server, loadOut } = await dispatchLoad();
    await landfillPhone.dispatch(
      readScan(encodeTicket({ ...loadOut, capturedAt: '2099-01-01T00:00:00Z' })),
    );
    await pitPhone.syncNow();
    server.setUnit({ id: UNIT_ID, status: 'received', lastTxAt: loadOut.capturedAt });

    await landfillPhone.syncNow();

    expect(await getStatus(landfillPhone)).toBe('received');
  });

  test('of another project is refused', async () => {
    const { landfillPhone, loadOut } = await dispatchLoad();
    const text = encodeTicket({ ...loadOut, projectId: otherConfiguration.project.id });

    await expect(landfillPhone.dispatch(readScan(text))).rejects.toMatchObject({
      code: 'ticketOtherProject',
    });
  });

  test('that is truncated is refused', async () => {
    const { landfillPhone, loadOut } = await dispatchLoad();
    const text = encodeTicket(loadOut).slice(0, -6);

    await expect(landfillPhone.dispatch(readScan(text))).rejects.toMatchObject({
      code: 'invalidTicket',
    });
  });
});

test('a load is listed at its destination until it is received there', async () => {
  const { pitPhone, landfillPhone } = await dispatchLoad();
  await pitPhone.syncNow();
  await landfillPhone.syncNow();
  expect(landfillPhone.select(selectIncomingUnits)).toMatchObject([
    { id: UNIT_ID, dispatchedQuantity: 20 },
  ]);

  await landfillPhone.recordUnit(txTypes.receive, UNIT_ID);

  expect(landfillPhone.select(selectIncomingUnits)).toEqual([]);
});

test('downloaded stockpiles are listed with their balance', async () => {
  const phone = await launchSignedInPhone();
  phone.server.setUnit({ id: 'SP-01', status: 'new', balance: 0 });
  phone.server.setUnit({ id: UNIT_ID, status: 'received' });

  await phone.syncNow();

  expect(phone.select(selectStockpiles)).toMatchObject([{ id: 'SP-01', balance: 0 }]);
});
