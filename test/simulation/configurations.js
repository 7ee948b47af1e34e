import { createId } from '../../src/domain';
import { configuration, txTypes } from '../fakes/api';

const createRule = (kind, params, txType) => ({
  id: createId(),
  txTypeId: txType?.id,
  kind,
  params,
  severity: 'warn',
  message: kind,
});

/** Version 1: the test project, with every rule kind that depends on the order of a chain. */
export const firstVersion = {
  ...configuration,
  rules: [
    ...configuration.rules,
    createRule('requiredPrior', { statuses: ['received'] }, txTypes.dispose),
    createRule('forbiddenPrior', { statuses: ['disposed', 'stockpiled'] }),
    createRule('duplicateWithinMinutes', { windowMinutes: 20 }),
    createRule('maxGapHours', { statuses: ['in_transit'], maxHours: 1 }),
    createRule('destinationMatch', {}, txTypes.receive),
  ],
};

/** Version 2 adds a rule, which must not apply to earlier captures. */
export const secondVersion = {
  ...firstVersion,
  rules: [
    ...firstVersion.rules,
    createRule('maxValue', { fieldKey: 'net', limitValue: 20 }, txTypes.receive),
  ],
};

/** Version 3 removes Weigh, so the server rejects the weighings that are still pending. */
export const thirdVersion = {
  ...secondVersion,
  txTypes: secondVersion.txTypes.filter(({ id }) => id !== txTypes.weigh.id),
  locations: secondVersion.locations.map((location) => ({
    ...location,
    allowedTxTypeIds: location.allowedTxTypeIds.filter((id) => id !== txTypes.weigh.id),
  })),
};
