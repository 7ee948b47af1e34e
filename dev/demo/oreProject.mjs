import {
  buildLocation,
  buildRule,
  buildTxType,
  GROSS_FIELD,
  NET_WEIGHT,
  TARE_FIELD,
} from './builders.mjs';
import { getDemoId } from './ids.mjs';

const ship = buildTxType('SHIP', {
  name: 'Ship',
  kind: 'dispatch',
  nextStatus: 'shipped',
  ...NET_WEIGHT,
  fields: [
    GROSS_FIELD,
    TARE_FIELD,
    { key: 'seal', label: 'Seal number', kind: 'text', required: true },
  ],
});
const unload = buildTxType('UNLOAD', {
  name: 'Unload at the concentrator',
  kind: 'receive',
  nextStatus: 'delivered',
  ...NET_WEIGHT,
  fields: [GROSS_FIELD, TARE_FIELD],
});

// Uses no custody capability, and has long names on purpose.
export const oreConfiguration = {
  project: {
    id: getDemoId('Lac Sauvage'),
    name: 'Lac Sauvage spodumene bulk sampling programme',
    materialKind: 'Lithium ore',
    timeZone: 'America/Toronto',
    active: true,
  },
  statuses: [
    { key: 'shipped', label: 'Shipped' },
    { key: 'delivered', label: 'Delivered' },
  ],
  locations: [
    buildLocation('Lac Sauvage open pit, north-east pushback, bench 4', {
      kind: 'extraction',
      lat: 48.4107,
      lng: -77.8053,
      radiusM: 800,
      txTypes: [ship],
    }),
    buildLocation('Saint-Marc-de-Figuery concentrator', {
      kind: 'treatment',
      lat: 48.4702,
      lng: -78.0511,
      txTypes: [unload],
    }),
  ],
  unitTypes: [
    { id: getDemoId('Container'), name: 'Container', idPattern: 'CN-\\d{6}', quantityUnit: 'kg' },
  ],
  txTypes: [ship, unload],
  rules: [
    buildRule('This container has not been shipped.', {
      txTypeId: unload.id,
      kind: 'requiredPrior',
      params: { statuses: ['shipped'] },
      severity: 'block',
    }),
  ],
};
