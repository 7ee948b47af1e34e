import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createMutex } from '../db/scheduling';
import { AppError } from '../domain';
import { accountSlice } from './accountSlice';
import { appSlice } from './appSlice';
import { serverApi } from './serverApi';
import { syncSlice } from './syncSlice';

/**
 * @typedef {object} ThunkContext The extra argument of every thunk.
 * @property {import('../context/services').Services} services
 * @property {{ device: import('../db/device').Device | null,
 *   runtime: import('./runtime').Runtime | null }} app Set by `launchApp`.
 * @property {ReturnType<typeof import('../db/scheduling').createMutex>} runLifecycleStep Orders
 *   launches and stops.
 * @property {() => import('../db/account').Account} getAccount Throws `signedOut` without a session.
 */

/**
 * Creates the Redux store. Dispatch `launchApp()` next.
 * @param {import('../context/services').Services} services
 */
export const createStore = (services) => {
  const app = { device: null, runtime: null };
  const getAccount = () => {
    const account = app.device?.getActiveAccount();
    if (!account?.session.get()) throw new AppError('signedOut');
    return account;
  };
  const extraArgument = { services, app, getAccount, runLifecycleStep: createMutex() };

  return configureStore({
    reducer: combineSlices(appSlice, accountSlice, syncSlice, serverApi),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks would traverse every queue row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
    // The default waits for an animation frame, which never comes in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
};
