import {
  buildLocation,
  buildRule,
  buildTxType,
  GROSS_FIELD,
  NET_WEIGHT,
  TARE_FIELD,
} from './builders.mjs';
import { getDemoId } from './ids.mjs';

const QUANTITY_FIELD = { key: 'weight', label: 'Weight', kind: 'number', required: true, min: 0 };

const loadOut = buildTxType('LOAD_OUT', {
  name: 'Load out',
  kind: 'dispatch',
  nextStatus: 'in_transit',
  photoMin: 1,
  destinationMode: 'optional',
  offersTicket: true,
  ...NET_WEIGHT,
  fields: [
    GROSS_FIELD,
    TARE_FIELD,
    {
      key: 'soilClass',
      label: 'Soil class',
      kind: 'list',
      required: true,
      retainValue: true,
      options: ['A–B', 'B–C', 'Above C'],
    },
    { key: 'plate', label: 'Plate', kind: 'text', required: false },
    { key: 'isCovered', label: 'Load covered?', kind: 'bool', required: false, retainValue: true },
  ],
});
const weigh = buildTxType('WEIGH', {
  name: 'Weigh',
  kind: 'measure',
  ...NET_WEIGHT,
  fields: [
    GROSS_FIELD,
    TARE_FIELD,
    { key: 'scaleTicket', label: 'Scale ticket', kind: 'text', required: false },
  ],
});
const receive = buildTxType('RECEIVE', {
  name: 'Receive',
  kind: 'receive',
  nextStatus: 'received',
  quantityField: 'gross',
  deductionFields: ['tare', 'refusedPart'],
  fields: [
    GROSS_FIELD,
    TARE_FIELD,
    { key: 'refusedPart', label: 'Refused part', kind: 'number', required: false, min: 0 },
    { key: 'driverSignature', label: 'Driver’s signature', kind: 'signature', required: false },
  ],
});
const refuse = buildTxType('REFUSE', {
  name: 'Refuse',
  kind: 'reject',
  nextStatus: 'refused',
  fields: [
    {
      key: 'reason',
      label: 'Reason',
      kind: 'list',
      required: true,
      options: ['Wrong soil class', 'Debris in the load', 'Too wet', 'Papers missing'],
    },
  ],
});
const dispose = buildTxType('DISPOSE', {
  name: 'Dispose',
  kind: 'terminal',
  nextStatus: 'disposed',
  fields: [
    {
      key: 'cell',
      label: 'Cell',
      kind: 'list',
      required: true,
      retainValue: true,
      options: ['Cell 3', 'Cell 4'],
    },
  ],
});
const addToStockpile = buildTxType('STOCKPILE_ADD', {
  name: 'Add to stockpile',
  kind: 'merge',
  nextStatus: 'stockpiled',
  quantityField: 'weight',
  fields: [QUANTITY_FIELD],
});
const drawFromStockpile = buildTxType('STOCKPILE_DRAW', {
  name: 'Draw from stockpile',
  kind: 'split',
  nextStatus: 'loaded',
  quantityField: 'weight',
  fields: [QUANTITY_FIELD],
});

export const txTypes = {
  loadOut,
  weigh,
  receive,
  refuse,
  dispose,
  addToStockpile,
  drawFromStockpile,
};

export const locations = {
  northPit: buildLocation('North pit', {
    kind: 'extraction',
    lat: 45.4801,
    lng: -73.5702,
    txTypes: [loadOut, weigh],
  }),
  lock3: buildLocation('Lock 3 excavation', {
    kind: 'extraction',
    lat: 45.4718,
    lng: -73.5801,
    txTypes: [loadOut, weigh],
  }),
  riversideYard: buildLocation('Riverside yard', {
    kind: 'transfer',
    lat: 45.4362,
    lng: -73.6309,
    txTypes: [receive, weigh, addToStockpile, drawFromStockpile, loadOut],
  }),
  eastfield: buildLocation('Eastfield biocentre', {
    kind: 'treatment',
    lat: 45.6021,
    lng: -73.5254,
    radiusM: 300,
    txTypes: [receive, weigh, refuse],
  }),
  ridgeLandfill: buildLocation('Ridge landfill', {
    kind: 'disposal',
    lat: 45.3349,
    lng: -73.9102,
    radiusM: 500,
    txTypes: [receive, weigh, dispose, refuse],
  }),
};

export const unitTypes = {
  truckload: {
    id: getDemoId('Truckload'),
    name: 'Truckload',
    idPattern: 'TL-(\\d{5}|\\d+-\\d{4,})',
    idPrefix: 'TL-',
    quantityUnit: 't',
  },
  drum: { id: getDemoId('Drum'), name: 'Drum', idPattern: 'DR-\\d{4}', quantityUnit: 't' },
  stockpile: {
    id: getDemoId('Stockpile'),
    name: 'Stockpile',
    idPattern: 'SP-\\d{2}',
    quantityUnit: 't',
    isStockpile: true,
  },
};

const rules = [
  buildRule('Receive needs a Load out first.', {
    txTypeId: receive.id,
    kind: 'requiredPrior',
    params: { statuses: ['in_transit'] },
    severity: 'block',
    allowOverride: true,
  }),
  buildRule('Dispose needs a Receive first.', {
    txTypeId: dispose.id,
    kind: 'requiredPrior',
    params: { statuses: ['received'] },
    severity: 'block',
  }),
  buildRule('This load has already left.', {
    txTypeId: loadOut.id,
    kind: 'forbiddenPrior',
    params: { statuses: ['in_transit', 'stockpiled', 'disposed'] },
    severity: 'block',
  }),
  buildRule('Recorded outside the site.', { kind: 'geofence' }),
  buildRule('The truck is over 40 t.', {
    txTypeId: loadOut.id,
    kind: 'maxValue',
    params: { fieldKey: 'gross', limitValue: 40 },
  }),
  buildRule('A load must arrive within 24 hours.', {
    kind: 'maxGapHours',
    params: { statuses: ['in_transit'], maxHours: 24 },
  }),
  buildRule('Already weighed in the last 10 minutes.', {
    txTypeId: weigh.id,
    kind: 'duplicateWithinMinutes',
    params: { windowMinutes: 10 },
  }),
  buildRule('This load was sent to another site.', {
    txTypeId: receive.id,
    kind: 'destinationMatch',
  }),
  buildRule('The weight differs from the Load out by more than 10%.', {
    txTypeId: receive.id,
    kind: 'maxQuantityDifference',
    params: { maxPercent: 10 },
  }),
];

export const soilConfiguration = {
  project: {
    id: getDemoId('Canal works'),
    name: 'Canal works',
    materialKind: 'Contaminated soil',
    timeZone: 'America/Toronto',
    active: true,
    allowCorrections: true,
    overrideReasons: ['The other site has no signal', 'Driver has a paper ticket'],
  },
  statuses: [
    { key: 'new', label: 'New' },
    { key: 'loaded', label: 'Loaded' },
    { key: 'in_transit', label: 'In transit' },
    { key: 'received', label: 'Received' },
    { key: 'stockpiled', label: 'Stockpiled' },
    { key: 'refused', label: 'Refused' },
    { key: 'disposed', label: 'Disposed' },
  ],
  locations: Object.values(locations),
  unitTypes: Object.values(unitTypes),
  txTypes: Object.values(txTypes),
  rules,
};
