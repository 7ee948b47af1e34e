import { DAY_MS } from '../../src/domain';
import { lookUpUnit } from '../../src/redux';
import { stopPhones } from '../jest/data/testPhone';
import { firstVersion, secondVersion } from './configurations';
import { OPERATOR_NAMES, runScenario } from './scenario';
import { createTenant } from './tenant';

/** @typedef {{ invariant: string, actual: unknown, expected: unknown }} Violation */

const EXPECTED_REJECTION_CODES = ['typeRemoved', 'userDeactivated'];

const formatDate = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);
const sortAsText = (items) => items.map((item) => JSON.stringify(item)).sort();
// This kind records when a transaction arrived, so it depends on delivery by design.
const isIndependentOfArrival = ({ kind }) => kind !== 'receivedAfterDeactivation';

const readOutcome = async (tenant) => {
  const api = tenant.createSupervisorApi();
  const project = tenant.projectId;
  const { items: units } = await api.searchUnits({ project });
  const chains = await Promise.all(units.map(({ id }) => api.getUnitChain({ id, project })));
  const dashboard = await api.getDashboard({
    project,
    from: formatDate(Date.now() - 3 * DAY_MS),
    to: formatDate(Date.now() + DAY_MS),
  });
  return {
    transactionIds: chains.flatMap(({ unit, transactions }) =>
      transactions.filter(({ unitId }) => unitId === unit.id).map(({ id }) => id),
    ),
    chainOrders: chains.map(({ transactions }) => transactions.map(({ id }) => id)),
    units: units.map(({ statusSince, lastTxAt, dispatchedAt, ...unit }) => unit),
    openAnomalies: sortAsText(
      chains
        .flatMap(({ anomalies }) => anomalies)
        .filter((anomaly) => anomaly.status === 'open' && isIndependentOfArrival(anomaly))
        .map(({ transactionId, kind, ruleId, severity }) => [
          transactionId,
          kind,
          ruleId,
          severity,
        ]),
    ),
    totals: Object.entries(dashboard).map(([name, rows]) => [
      name,
      sortAsText(rows.filter(isIndependentOfArrival)),
    ]),
  };
};

// Posts each record once, in the order in which it happened, from a clock with the same offset.
const deliverInOrder = async (records, { sourceTenant, tenant }) => {
  // Version 3 is published without its removal, which would reject what was accepted before it.
  await tenant.publish(secondVersion);
  await tenant.publish({ ...secondVersion, statuses: [{ key: 'new', label: 'New' }] });
  for (const { transaction, clockOffsetMs } of records) {
    const api = tenant.createSupervisorApi(clockOffsetMs);
    for (const id of transaction.photoIds) {
      const { base64 } = await sourceTenant.createSupervisorApi().getPhoto({ id });
      await api.uploadPhoto({ id, transactionId: transaction.id, jpegBase64: base64 });
    }
    await api.postTransaction(transaction);
  }
};

const comparePhone = async ({ app }, { unitIds, outcome }) => {
  const knownUnits = await Promise.all(
    unitIds.map((unitId) => app.dispatch(lookUpUnit({ unitId }))),
  );
  return [
    ['no item stays pending', app.getCounts().pending, 0],
    [
      'an item is sent exactly if it is in a chain',
      app.getRows().map(({ syncState }) => syncState === 'sent'),
      app.getRows().map(({ id }) => outcome.transactionIds.includes(id)),
    ],
    [
      "a phone knows the server's statuses",
      knownUnits.map(({ status }) => status),
      unitIds.map((unitId) => outcome.units.find(({ id }) => id === unitId)?.status ?? 'new'),
    ],
  ];
};

/**
 * Runs one seed in a tenant of its own, and delivers the accepted records in order to another.
 * @param {{ url: string, environment: Record<string, string> }} server
 * @param {number} seed
 * @returns {Promise<Violation[]>}
 */
export const simulateSeed = async (server, seed) => {
  const [tenant, orderlyTenant] = await Promise.all([
    createTenant(server, { configuration: firstVersion, operatorNames: OPERATOR_NAMES }),
    createTenant(server, { configuration: firstVersion }),
  ]);
  try {
    const { phones, records } = await runScenario(seed, tenant);
    const outcome = await readOutcome(tenant);
    const rejections = await tenant.listRejections();
    const acceptedRecords = records.filter(({ transaction }) =>
      outcome.transactionIds.includes(transaction.id),
    );
    await deliverInOrder(acceptedRecords, { sourceTenant: tenant, tenant: orderlyTenant });
    const orderlyOutcome = await readOutcome(orderlyTenant);

    // A ticket keeps a rejected dispatch in effect on the phone that scanned it.
    const unitIds = [...new Set(records.map(({ transaction }) => transaction.unitId))].filter(
      (unitId) =>
        records.every(
          (record) => record.transaction.unitId !== unitId || acceptedRecords.includes(record),
        ),
    );
    const storedIds = [...outcome.transactionIds, ...rejections.map(({ id }) => id)];
    const comparisons = [
      [
        'no record is lost',
        records.filter(({ transaction }) => !storedIds.includes(transaction.id)),
        [],
      ],
      ['no record counts twice', outcome.transactionIds.length, acceptedRecords.length],
      [
        'no valid record is rejected',
        rejections.filter(({ code }) => !EXPECTED_REJECTION_CODES.includes(code)),
        [],
      ],
      ...['chainOrders', 'units', 'openAnomalies', 'totals'].map((name) => [
        `${name} equal those of orderly delivery`,
        outcome[name],
        orderlyOutcome[name],
      ]),
      ...(
        await Promise.all(phones.map((phone) => comparePhone(phone, { unitIds, outcome })))
      ).flat(),
    ];
    return comparisons
      .filter(([, actual, expected]) => JSON.stringify(actual) !== JSON.stringify(expected))
      .map(([invariant, actual, expected]) => ({ invariant, actual, expected }));
  } finally {
    await stopPhones();
  }
};
