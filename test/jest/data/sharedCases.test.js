import cases from '../../../server/testdata/cases.json';
import {
  applyTransaction,
  computeQuantity,
  createKnownUnit,
  evaluateRules,
  findById,
  matchUnitTypes,
  normalizeUnitId,
  orderChain,
  validateUnitId,
} from '../../../src/domain';

const { txTypes, unitTypes } = cases.configuration;

const completeTransaction = (transaction) => ({
  ...transaction,
  unitTypeId: unitTypes[0].id,
  capturedAt: transaction.effectiveAt,
  quantity: computeQuantity(findById(txTypes, transaction.txTypeId), transaction.values),
});

test.each(cases.unitIds)('unit ID normalization $name', ({ input, expected }) => {
  const unitId = normalizeUnitId(input);

  expect(validateUnitId(unitId) ? null : unitId).toBe(expected);
});

test.each(cases.patterns)('ID pattern $name', ({ idPattern, unitId, expected }) => {
  expect(matchUnitTypes([{ idPattern }], unitId).length === 1).toBe(expected);
});

test.each(cases.quantities)('quantity $name', ({ txTypeId, values, expected }) => {
  expect(computeQuantity(findById(txTypes, txTypeId), values)).toBe(expected);
});

test.each(cases.chainOrders)('chain order $name', ({ transactions, expected }) => {
  expect(orderChain(transactions).map(({ id }) => id)).toEqual(expected);
});

test.each(cases.rules)('rule $name', ({ rules, history, transaction, expected }) => {
  const unit = history
    .map(completeTransaction)
    .reduce(
      (state, item) => applyTransaction(state, item, findById(txTypes, item.txTypeId)),
      createKnownUnit('TL-00001'),
    );

  const breaches = evaluateRules({
    configuration: { ...cases.configuration, rules },
    transaction: completeTransaction(transaction),
    unit,
  });

  expect(breaches.map(({ kind, measurement }) => ({ kind, measurement }))).toEqual(expected);
});
