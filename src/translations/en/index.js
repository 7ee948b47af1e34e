import anomalies from './anomalies';
import auth from './auth';
import batch from './batch';
import capture from './capture';
import dashboard from './dashboard';
import errors from './errors';
import queue from './queue';
import settings from './settings';
import shared from './shared';
import units from './units';

export default {
  ...shared,
  anomalies,
  auth,
  batch,
  capture,
  dashboard,
  errors,
  queue,
  settings,
  units,
};
