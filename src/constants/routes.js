export const ROUTES = {
  SIGN_IN: 'signIn',
  PROJECTS: 'projects',
  LOCATIONS: 'locations',
  HOME: 'home',

  CAPTURE: 'capture',
  QUEUE: 'queue',
  ANOMALIES: 'anomalies',
  DASHBOARD: 'dashboard',
  SETTINGS: 'settings',

  BATCH_CAPTURE: 'batchCapture',
  EDIT_TRANSACTION: 'editTransaction',
  TICKET: 'ticket',
  QUEUE_ITEM: 'queueItem',

  UNIT_SEARCH: 'unitSearch',
  UNIT_DETAIL: 'unitDetail',
  CORRECTION: 'correction',
  IN_TRANSIT: 'inTransit',
  ANOMALY_DETAIL: 'anomalyDetail',
  ANOMALY_GROUP: 'anomalyGroup',
};
