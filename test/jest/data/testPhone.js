import { createForm, DAY_MS } from '../../../src/domain';
import * as redux from '../../../src/redux';
import { createStore } from '../../../src/redux/store';
import { createFakeApi, locations, PASSWORD, txTypes, users } from '../../fakes/api';
import { createFakeDevice } from '../../fakes/device';

const runningStores = new Set();

/** Stops every phone that `launchPhone` started. */
export const stopPhones = async () => {
  await Promise.all([...runningStores].map((store) => store.dispatch(redux.stopApp())));
  runningStores.clear();
};

/**
 * Resolves once `predicate` holds for the state of `store`.
 * @param {import('@reduxjs/toolkit').Store} store
 * @param {(state: object) => unknown} predicate
 */
export const waitForState = (store, predicate) =>
  new Promise((resolve) => {
    const checkState = () => predicate(store.getState()) && resolve();
    store.subscribe(checkState);
    checkState();
  });

/**
 * Launches the app below the screens. Pass the `device` of an earlier phone to restart it.
 * @param {{ device?: object, server?: { createApi: () => object, createWebSocket: () => object } }} [parts]
 */
export const launchPhone = async ({
  device = createFakeDevice(),
  server = createFakeApi(),
} = {}) => {
  const { createApi, createWebSocket } = server;
  const store = createStore({ ...device.services, createApi, createWebSocket });
  runningStores.add(store);
  const { dispatch } = store;
  const select = (selector, ...parameters) => selector(store.getState(), ...parameters);

  const phone = {
    device,
    server,
    dispatch,
    select,
    waitUntil: (predicate) => waitForState(store, predicate),
    getCounts: () => select(redux.selectQueueCounts),
    getRows: (filter) => select(redux.selectQueueRows, filter),
    syncNow: () => dispatch(redux.syncNow()),
    signIn: async ({ username } = users.operator, location = locations.pit) => {
      await dispatch(redux.signIn({ username, password: PASSWORD }));
      const [project] = select(redux.selectProjects);
      await dispatch(redux.chooseLocation({ projectId: project.id, locationId: location.id }));
    },
    takePhoto: async (size = { width: 4000, height: 3000 }) =>
      dispatch(redux.addPhoto(await device.savePicture({ ...size, codes: [] }))),
    createForm: (txType, members) => ({
      ...createForm({
        configuration: select(redux.selectConfiguration),
        locationId: select(redux.selectLocation).id,
        txTypeId: txType.id,
      }),
      ...members,
    }),
    saveForm: (form, overrideReason) =>
      dispatch(redux.saveForm({ form, locale: 'en', overrideReason })),
    /**
     * Saves one transaction with a quantity of 20, a fix at the location and any required photo.
     * @param {object} txType
     * @param {string} unitId
     * @param {object} [members] Members of the form.
     */
    recordUnit: async (txType, unitId, members) => {
      const { lat, lng } = select(redux.selectLocation);
      const form = phone.createForm(txType, {
        unitId,
        inputs: txType.quantityField ? { [txType.quantityField]: '20' } : {},
        photos: txType.photoMin > 0 ? [await phone.takePhoto()] : [],
        fix: { lat, lng, accuracyM: 6, isMocked: false },
        ...members,
      });
      return (await phone.saveForm(form)).transactions[0];
    },
    createBatchForm: (unitCount, firstNumber = 10000) =>
      phone.createForm(txTypes.weigh, {
        mode: 'batch',
        inputs: { net: '20' },
        rows: Array.from({ length: unitCount }, (_, index) => ({
          unitId: `TL-${firstNumber + index}`,
        })),
      }),
    restart: async () => {
      await dispatch(redux.stopApp());
      return launchPhone({ device, server });
    },
  };
  await dispatch(redux.launchApp());
  return phone;
};

/**
 * Launches a phone and signs in. The phone reports no connection, so only `sync()` contacts the server.
 * @param {{ server?: object, user?: object, location?: object }} [options]
 */
export const launchSignedInPhone = async ({ server, user, location } = {}) => {
  const device = createFakeDevice();
  device.isOnline.set(false);
  const phone = await launchPhone({ device, server });
  await phone.signIn(user, location);
  return phone;
};

/**
 * Launches a signed-in phone whose queue holds `itemCount` pending items.
 * @param {number} itemCount
 */
export const launchWithPendingItems = async (itemCount) => {
  const phone = await launchSignedInPhone();
  await phone.saveForm(phone.createBatchForm(itemCount));
  return phone;
};

/**
 * Restarts `phone` with its clock `dayCount` days ahead.
 * @param {Awaited<ReturnType<typeof launchPhone>>} phone
 * @param {number} dayCount
 */
export const restartAfterDays = (phone, dayCount) => {
  Object.assign(phone.device, { clockOffsetMs: dayCount * DAY_MS });
  return phone.restart();
};
