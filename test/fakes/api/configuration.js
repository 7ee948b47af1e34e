import { v5 as createNamedId } from 'uuid';

const getId = (name) => createNamedId(name, createNamedId.URL);

const createTxType = (code, name, members) => ({
  id: getId(code),
  code,
  name,
  nextStatus: '',
  photoMin: 0,
  requiresGps: false,
  active: true,
  fields: [],
  ...members,
});

const NET_WEIGHT = { key: 'net', label: 'Net weight', kind: 'number', required: true, min: 0 };

export const txTypes = {
  loadOut: createTxType('LOAD_OUT', 'Load out', {
    kind: 'dispatch',
    nextStatus: 'in_transit',
    photoMin: 1,
    requiresGps: true,
    destinationMode: 'optional',
    offersTicket: true,
    quantityField: 'gross',
    deductionFields: ['tare'],
    fields: [
      { key: 'gross', label: 'Gross weight', kind: 'number', required: true, min: 0, max: 80 },
      { key: 'tare', label: 'Tare', kind: 'number', required: false, min: 0 },
      {
        key: 'soilClass',
        label: 'Soil class',
        kind: 'list',
        required: false,
        options: ['A-B', 'B-C', '>C'],
        retainValue: true,
      },
      { key: 'plate', label: 'Plate', kind: 'text', required: false },
      { key: 'isCovered', label: 'Load covered', kind: 'bool', required: false },
    ],
  }),
  weigh: createTxType('WEIGH', 'Weigh', {
    kind: 'measure',
    quantityField: 'net',
    fields: [NET_WEIGHT],
  }),
  receive: createTxType('RECEIVE', 'Receive', {
    kind: 'receive',
    nextStatus: 'received',
    quantityField: 'net',
    fields: [
      NET_WEIGHT,
      { key: 'driver', label: 'Driver signature', kind: 'signature', required: false },
    ],
  }),
  dispose: createTxType('DISPOSE', 'Dispose', { kind: 'terminal', nextStatus: 'disposed' }),
  refuse: createTxType('REFUSE', 'Refuse', {
    kind: 'reject',
    nextStatus: 'refused',
    fields: [{ key: 'reason', label: 'Reason', kind: 'text', required: true }],
  }),
  merge: createTxType('MERGE', 'Add to stockpile', {
    kind: 'merge',
    nextStatus: 'stockpiled',
    quantityField: 'net',
    fields: [NET_WEIGHT],
  }),
};

const createLocation = (name, members, allowedTxTypes) => ({
  id: getId(name),
  name,
  radiusM: 200,
  active: true,
  allowedTxTypeIds: allowedTxTypes.map(({ id }) => id),
  ...members,
});

export const locations = {
  pit: createLocation('North pit', { kind: 'extraction', lat: 45.48, lng: -73.57 }, [
    txTypes.loadOut,
    txTypes.weigh,
  ]),
  landfill: createLocation('East landfill', { kind: 'disposal', lat: 45.66, lng: -73.52 }, [
    txTypes.receive,
    txTypes.weigh,
    txTypes.dispose,
    txTypes.refuse,
    txTypes.merge,
  ]),
};

export const unitTypes = {
  truckload: {
    id: getId('Truckload'),
    name: 'Truckload',
    idPattern: 'TL-(\\d+-)?\\d{4,6}',
    idPrefix: 'TL-',
    quantityUnit: 't',
  },
  stockpile: {
    id: getId('Stockpile'),
    name: 'Stockpile',
    idPattern: 'SP-\\d{2}',
    quantityUnit: 't',
    isStockpile: true,
  },
};

const createRule = (message, members) => ({
  id: getId(message),
  message,
  severity: 'warn',
  ...members,
});

export const rules = {
  receiveNeedsLoadOut: createRule('Receive requires prior Load out', {
    txTypeId: txTypes.receive.id,
    kind: 'requiredPrior',
    params: { statuses: ['in_transit'] },
    severity: 'block',
    allowOverride: true,
  }),
  loadOutOnce: createRule('This load has already left.', {
    txTypeId: txTypes.loadOut.id,
    kind: 'requiredPrior',
    params: { statuses: ['new'] },
    severity: 'block',
  }),
  geofence: createRule('Recorded away from the site.', { kind: 'geofence', params: {} }),
  quantityDifference: createRule('The weight differs from the Load out.', {
    txTypeId: txTypes.receive.id,
    kind: 'maxQuantityDifference',
    params: { maxPercent: 10 },
  }),
};

/** A soil project in which trucks go from a pit to a landfill. */
export const configuration = {
  project: {
    id: getId('Canal works'),
    name: 'Canal works',
    materialKind: 'Contaminated soil',
    timeZone: 'America/Toronto',
    active: true,
    configVersion: 1,
    allowCorrections: true,
    overrideReasons: ['Paper ticket shown'],
  },
  locations: Object.values(locations),
  unitTypes: Object.values(unitTypes),
  txTypes: Object.values(txTypes),
  rules: Object.values(rules),
};

/** The project of another tenant. */
export const otherConfiguration = {
  ...configuration,
  project: { ...configuration.project, id: getId('Ridge mine'), name: 'Ridge mine' },
};

const createUser = (
  username,
  displayName,
  { role, project = configuration.project, active = true },
) => ({
  id: getId(username),
  tenantId: getId(`tenant of ${project.name}`),
  username,
  displayName,
  role,
  active,
  projectIds: [project.id],
  locationIds: [],
  memberships: [{ projectId: project.id, hasAllLocations: true, locationIds: [] }],
});

export const PASSWORD = 'correct horse';

export const users = {
  operator: createUser('ana', 'Ana Silva', { role: 'operator' }),
  secondOperator: createUser('ben', 'Ben Okafor', { role: 'operator' }),
  supervisor: createUser('sam', 'Sam Tremblay', { role: 'supervisor' }),
  admin: createUser('ada', 'Ada Chen', { role: 'admin' }),
  inactive: createUser('ivan', 'Ivan Roy', { role: 'operator', active: false }),
  otherTenant: createUser('olga', 'Olga Berg', {
    role: 'operator',
    project: otherConfiguration.project,
  }),
};
