import { launchApp, stopApp } from './appThunks';
import { createStore } from './store';

const sharedStores = new WeakMap();

const createSharedStore = (services) => {
  const store = createStore(services);
  let referenceCount = 0;

  const releaseStore = () => {
    referenceCount -= 1;
    if (referenceCount === 0) store.dispatch(stopApp());
  };

  const acquireStore = () => {
    referenceCount += 1;
    store.dispatch(launchApp());
    return releaseStore;
  };

  return { store, acquireStore };
};

/**
 * Returns the one Redux store of `services`. Android mounts the app again when it recreates its
 * activity, and a second store would open the local data while the first still writes to it.
 * @param {import('../context/services').Services} services
 * @returns {{ store: import('@reduxjs/toolkit').Store, acquireStore: () => () => void }}
 *   `acquireStore` launches the app and returns its release function. The last release stops it.
 */
export const getSharedStore = (services) => {
  if (!sharedStores.has(services)) sharedStores.set(services, createSharedStore(services));
  return sharedStores.get(services);
};
