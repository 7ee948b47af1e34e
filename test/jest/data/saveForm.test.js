import {
  discardForm,
  generateUnitId,
  loadQueueItem,
  readPhoto,
  removePhoto,
  selectForms,
  selectRetainedInputs,
  storeForm,
} from '../../../src/redux';
import { configuration, locations, rules, txTypes, unitTypes } from '../../fakes/api';
import { launchSignedInPhone, stopPhones } from './testPhone';

afterEach(stopPhones);

describe('saving', () => {
  test('queues the transaction with its values, position and time', async () => {
    const phone = await launchSignedInPhone();
    const capturedAt = Date.parse('2027-01-05T14:00:00Z');

    const { id } = await phone.recordUnit(txTypes.loadOut, ' tl-10001', {
      inputs: { gross: '32,4', tare: '12.1', plate: ' ', isCovered: false },
      capturedAt,
    });

    const { transaction, quantity } = await phone.dispatch(loadQueueItem(id));
    expect(transaction).toMatchObject({
      unitId: 'TL-10001',
      lat: locations.pit.lat,
      gpsAccuracyM: 6,
    });
    expect(transaction.values).toEqual({ gross: 32.4, tare: 12.1, isCovered: false });
    expect([Date.parse(transaction.capturedAt), quantity]).toEqual([capturedAt, 20.3]);
  });

  test('refuses an invalid form and names each error', async () => {
    const phone = await launchSignedInPhone();
    const form = phone.createForm(txTypes.loadOut, {
      unitId: 'X',
      inputs: { gross: '10', tare: '12' },
    });

    await expect(phone.saveForm(form)).rejects.toMatchObject({
      code: 'invalidForm',
      details: {
        unitId: { code: 'patternMismatch' },
        photos: { code: 'tooFewPhotos' },
        quantity: { code: 'negativeQuantity' },
      },
    });
  });

  test('stores nothing when a rule blocks', async () => {
    const phone = await launchSignedInPhone({ location: locations.landfill });

    await expect(phone.recordUnit(txTypes.receive, 'TL-10001')).rejects.toMatchObject({
      code: 'blocked',
      details: [{ message: rules.receiveNeedsLoadOut.message }],
    });
    expect(phone.getRows()).toEqual([]);
  });

  test('passes a block that allows an override when given a reason', async () => {
    const phone = await launchSignedInPhone({ location: locations.landfill });
    const form = phone.createForm(txTypes.receive, { unitId: 'TL-10001', inputs: { net: '20' } });

    const { transactions } = await phone.saveForm(form, ' Paper ticket ');

    expect(transactions).toMatchObject([{ overrideReason: 'Paper ticket' }]);
  });

  test('does not pass a block that allows no override', async () => {
    const phone = await launchSignedInPhone();
    await phone.recordUnit(txTypes.loadOut, 'TL-10001');
    const photos = [await phone.takePhoto()];
    const form = phone.createForm(txTypes.loadOut, {
      unitId: 'TL-10001',
      inputs: { gross: '20' },
      photos,
    });

    await expect(phone.saveForm(form, 'Paper ticket')).rejects.toMatchObject({ code: 'blocked' });
  });

  test('records a warning when a required fix is missing', async () => {
    const phone = await launchSignedInPhone();

    const transaction = await phone.recordUnit(txTypes.loadOut, 'TL-10001', { fix: null });

    expect(transaction.ruleWarnings).toEqual(['gpsMissing']);
    expect(transaction).not.toHaveProperty('lat');
  });

  test.each([
    [
      'one item',
      (phone) => ({ ...phone.createBatchForm(0), mode: 'single', unitId: 'TL-10001' }),
      1,
    ],
    ['one batch', (phone) => phone.createBatchForm(5), 5],
  ])('twice while storage is slow queues %s', async (description, buildForm, expectedCount) => {
    const phone = await launchSignedInPhone();
    const form = buildForm(phone);
    phone.device.storage.writeDelayMs = 20;

    await Promise.all([phone.saveForm(form), phone.saveForm(form)]);

    expect(phone.getCounts().pending).toBe(expectedCount);
  });

  test('keeps the configuration version that the form started with', async () => {
    const phone = await launchSignedInPhone();
    const form = phone.createBatchForm(1);
    await phone.dispatch(storeForm(form));
    phone.server.publishConfiguration({ ...configuration, unitTypes: [unitTypes.stockpile] });
    await phone.syncNow();

    const { transactions } = await (await phone.restart()).saveForm(form);

    expect(transactions).toMatchObject([{ configVersion: 1 }]);
  });

  test('retains only the fields marked retainValue', async () => {
    const phone = await launchSignedInPhone();

    await phone.recordUnit(txTypes.loadOut, 'TL-10001', {
      inputs: { gross: '20', soilClass: 'B-C', plate: 'L42' },
    });

    expect(phone.select(selectRetainedInputs, txTypes.loadOut.id)).toEqual({ soilClass: 'B-C' });
  });
});

describe('a batch', () => {
  test('creates one transaction per unique unit, with one batchId', async () => {
    const phone = await launchSignedInPhone();
    const rows = [
      { unitId: 'TL-10001' },
      { unitId: 'tl-10001' },
      { unitId: 'TL-10002', quantityInput: '7' },
    ];

    const { transactions } = await phone.saveForm({ ...phone.createBatchForm(0), rows });

    const { batchId } = transactions[0];
    expect(batchId).toEqual(expect.any(String));
    expect(transactions).toMatchObject([
      { unitId: 'TL-10001', quantity: 20, batchId },
      { unitId: 'TL-10002', quantity: 7, batchId },
    ]);
  });

  test('keeps its blocked rows in a stored form', async () => {
    const phone = await launchSignedInPhone();

    await phone.saveForm({
      ...phone.createBatchForm(0),
      rows: [{ unitId: 'TL-10001' }, { unitId: 'BAD' }],
    });

    expect(phone.getRows()).toMatchObject([{ unitId: 'TL-10001' }]);
    expect(phone.select(selectForms)).toMatchObject([{ rows: [{ unitId: 'BAD' }] }]);
  });

  test('stores its blocked rows without the time and position of the saved ones', async () => {
    const phone = await launchSignedInPhone();

    await phone.saveForm({
      ...phone.createBatchForm(0),
      rows: [{ unitId: 'TL-10001' }, { unitId: 'BAD' }],
      capturedAt: Date.now(),
      fix: { lat: 45, lng: -73, accuracyM: 6, isMocked: false },
    });

    expect(phone.select(selectForms)).toMatchObject([{ capturedAt: null, fix: null }]);
  });

  test('of 201 units is refused', async () => {
    const phone = await launchSignedInPhone();

    await expect(phone.saveForm(phone.createBatchForm(201))).rejects.toMatchObject({
      code: 'batchTooLarge',
    });
  });

  test('of 200 stays stored when storage is full, and the retry queues exactly 200', async () => {
    const phone = await launchSignedInPhone();
    const form = phone.createBatchForm(200);
    await phone.dispatch(storeForm(form));
    phone.device.storage.isFull = true;
    await expect(phone.saveForm(form)).rejects.toMatchObject({ code: 'storageFailed' });
    expect([phone.select(selectForms), phone.getRows()]).toEqual([[form], []]);

    phone.device.storage.isFull = false;
    await phone.saveForm(form);

    expect((await phone.restart()).getCounts().pending).toBe(200);
  });
});

describe('a stored form', () => {
  test('of 150 scans is restored with its values and photos after a restart', async () => {
    const phone = await launchSignedInPhone();
    const form = { ...phone.createBatchForm(150), photos: [await phone.takePhoto()] };
    await phone.dispatch(storeForm(form));

    const restartedPhone = await phone.restart();

    expect(restartedPhone.select(selectForms)).toEqual([form]);
    expect(await restartedPhone.dispatch(readPhoto(form.photos[0]))).toMatch(
      /^data:image\/jpeg;base64,/,
    );
  });

  test('does not return when it is stored again after its save', async () => {
    const phone = await launchSignedInPhone();
    const form = phone.createBatchForm(1);
    await phone.dispatch(storeForm(form));

    await Promise.all([phone.saveForm(form), phone.dispatch(storeForm(form))]);

    expect(phone.select(selectForms)).toEqual([]);
  });

  test('takes its photos with it when it is discarded', async () => {
    const phone = await launchSignedInPhone();
    const form = { ...phone.createBatchForm(1), photos: [await phone.takePhoto()] };
    await phone.dispatch(storeForm(form));

    await phone.dispatch(discardForm(form.id));

    expect([phone.select(selectForms), phone.device.fileStorage.rows.size]).toEqual([[], 0]);
  });
});

describe('a photo', () => {
  test.each([
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 4000, height: 3000 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('of upright size %j is stored as %j', async (size, expectedSize) => {
    const phone = await launchSignedInPhone();

    expect(await phone.takePhoto(size)).toMatchObject(expectedSize);
  });

  test('that a queue item uses survives its removal from a form', async () => {
    const phone = await launchSignedInPhone();
    const { photoIds } = await phone.recordUnit(txTypes.loadOut, 'TL-10001');

    await phone.dispatch(removePhoto(photoIds[0]));

    expect(await phone.syncNow()).toMatchObject({ sentCount: 1 });
  });

  test('of another phone is read from the server', async () => {
    const phone = await launchSignedInPhone();
    phone.server.photos.set('photo-1', 'AAAA');

    expect(await phone.dispatch(readPhoto({ id: 'photo-1' }))).toBe('data:image/jpeg;base64,AAAA');
  });
});

test('generated unit IDs differ between phones and across restarts', async () => {
  const phone = await launchSignedInPhone();
  const otherPhone = await launchSignedInPhone({ server: phone.server });
  const generateId = ({ dispatch }) => dispatch(generateUnitId(unitTypes.truckload.id));

  const unitIds = [
    await generateId(phone),
    await generateId(otherPhone),
    await generateId(await phone.restart()),
  ];

  expect(unitIds).toEqual(['TL-1-0001', 'TL-2-0001', 'TL-1-0002']);
});
