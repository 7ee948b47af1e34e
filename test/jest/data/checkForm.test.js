import { checkForm, createForm, createKnownUnit } from '../../../src/domain';
import { configuration, locations, txTypes, unitTypes } from '../../fakes/api';

const SIGNATURE = { signerName: 'Luc', strokes: [[0, 0, 1000, 400]] };

const checkTestForm = (txType, members, { changes, knownUnit = null } = {}) =>
  checkForm({
    configuration: { ...configuration, ...changes },
    form: {
      ...createForm({ configuration, locationId: locations.pit.id, txTypeId: txType.id }),
      unitId: 'TL-10001',
      ...members,
    },
    knownUnit,
    locale: 'en',
    now: 0,
  });

test.each([
  ['gross', '', 'required'],
  ['gross', '-1', 'belowMin'],
  ['gross', '80.001', 'aboveMax'],
  ['soilClass', 'Z', 'invalidOption'],
  ['plate', 'x'.repeat(2001), 'tooLong'],
])('field %s refuses input %#', (key, input, code) => {
  expect(checkTestForm(txTypes.loadOut, { inputs: { [key]: input } }).errors.fields[key].code).toBe(
    code,
  );
});

test('zero and "No" are values, and blank text is absent', () => {
  const { values } = checkTestForm(txTypes.loadOut, {
    inputs: { gross: '0', isCovered: false, plate: '  ' },
  });

  expect(values).toEqual({ gross: 0, isCovered: false });
});

test.each([
  [SIGNATURE, undefined],
  [{ signerName: '', strokes: [] }, undefined],
  [{ ...SIGNATURE, signerName: ' ' }, 'signerNameRequired'],
  [{ ...SIGNATURE, strokes: [] }, 'required'],
  [{ ...SIGNATURE, strokes: [[0, 401]] }, 'invalidSignature'],
])('signature %j has the error %s', (driver, code) => {
  expect(checkTestForm(txTypes.receive, { inputs: { driver } }).errors.fields.driver?.code).toBe(
    code,
  );
});

test('a required destination must be chosen', () => {
  const changes = { txTypes: [{ ...txTypes.loadOut, destinationMode: 'required' }] };

  expect(checkTestForm(txTypes.loadOut, {}, { changes }).errors.destinationLocationId).toEqual({
    code: 'required',
  });
});

test('a destination and a stockpile are dropped from a type that takes neither', () => {
  const { content } = checkTestForm(txTypes.weigh, {
    destinationLocationId: locations.pit.id,
    stockpileUnitId: 'SP-01',
  });

  expect([content.destinationLocationId, content.stockpileUnitId]).toEqual([undefined, undefined]);
});

describe('the stockpile of a merge', () => {
  test.each([
    ['sp-01', undefined],
    ['', 'required'],
    ['TL-10001', 'sameAsUnit'],
    ['TL-10002', 'notStockpile'],
  ])('"%s" has the error %s', (stockpileUnitId, code) => {
    expect(checkTestForm(txTypes.merge, { stockpileUnitId }).errors.stockpileUnitId?.code).toBe(
      code,
    );
  });

  test('cannot be measured by volume when the unit is measured by mass', () => {
    const changes = {
      unitTypes: [unitTypes.truckload, { ...unitTypes.stockpile, quantityUnit: 'm3' }],
    };

    const { errors } = checkTestForm(txTypes.merge, { stockpileUnitId: 'SP-01' }, { changes });

    expect(errors.stockpileUnitId).toEqual({ code: 'incompatibleStockpile' });
  });
});

describe('an ID that matches two unit types', () => {
  const bin = { ...unitTypes.truckload, id: 'bin' };
  const changes = { unitTypes: [unitTypes.truckload, bin] };

  test("needs the user's choice", () => {
    expect(checkTestForm(txTypes.weigh, {}, { changes }).errors.unitId).toEqual({
      code: 'unitTypeRequired',
    });
  });

  test('takes the chosen type', () => {
    expect(checkTestForm(txTypes.weigh, { unitTypeId: bin.id }, { changes }).unitType).toBe(bin);
  });

  test('takes the type of the known unit over the chosen one', () => {
    const knownUnit = createKnownUnit('TL-10001', { unitTypeId: bin.id });

    expect(
      checkTestForm(txTypes.weigh, { unitTypeId: unitTypes.truckload.id }, { changes, knownUnit })
        .unitType,
    ).toBe(bin);
  });
});
