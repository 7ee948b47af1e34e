import { createSyncEngine } from '../sync/engine';
import { watchServerEvents } from '../sync/liveUpdates';
import { endExpiredSession } from '../sync/session';
import { mirrorAccount } from './accountSlice';
import { selectIsOnline, updateApp } from './appSlice';
import { SERVER_TAGS, serverApi } from './serverApi';
import { updateSync } from './syncSlice';

/** @typedef {ReturnType<typeof startRuntime>} Runtime */

/**
 * Starts what runs beside the screens: the mirror of the active account in the Redux state, the
 * sync engine with its triggers, and live updates.
 * @param {{ services: import('../context/services').Services,
 *   device: import('../db/device').Device, dispatch: (action: object) => unknown,
 *   getState: () => object }} parameters
 */
export const startRuntime = ({ services, device, dispatch, getState }) => {
  const stopFunctions = { account: null, connection: null, foreground: null, events: null };
  let isForeground = true;
  let isStopped = false;
  let mirroredSignIn = null;

  const isOnline = () => selectIsOnline(getState());
  const refetchScreens = () => dispatch(serverApi.util.invalidateTags(SERVER_TAGS));
  const replaceWatcher = (name, startWatcher) => {
    stopFunctions[name]?.();
    stopFunctions[name] = isStopped ? null : startWatcher?.();
  };

  const engine = createSyncEngine({
    services,
    device,
    isOnline,
    onStart: () => dispatch(updateSync({ isSyncing: true })),
    onProgress: (progress) => dispatch(updateSync({ progress })),
    onFinish: (lastResult) => {
      dispatch(updateSync({ isSyncing: false, progress: null, lastResult }));
      if (lastResult?.sentCount > 0) refetchScreens();
    },
  });

  const checkExpiry = async () => {
    const checkedAt = services.clock.now();
    dispatch(updateApp({ checkedAt }));
    const account = device.getActiveAccount();
    // If storage fails, the next check tries again.
    if (account) await endExpiredSession(account, checkedAt).catch(() => {});
  };

  const requestSync = async () => {
    await checkExpiry();
    engine.requestSync();
  };

  const refetchAndSync = () => {
    refetchScreens();
    requestSync();
  };

  const restartLiveUpdates = () => {
    const account = device.getActiveAccount();
    const isNeeded = account?.session.get() && isOnline() && isForeground;
    replaceWatcher('events', () =>
      isNeeded ? watchServerEvents({ services, account, refetchScreens, requestSync }) : null,
    );
  };

  const mirrorActiveAccount = () => {
    const account = device.getActiveAccount();
    const session = account?.session.get();
    dispatch(mirrorAccount(account));
    const signIn = session ? `${account.id}/${session.deviceNumber}` : null;
    if (signIn === mirroredSignIn) return;
    if (mirroredSignIn) dispatch(serverApi.util.resetApiState());
    mirroredSignIn = signIn;
    dispatch(updateSync({ progress: null, lastResult: null }));
    restartLiveUpdates();
  };

  const watchActiveAccount = () => {
    replaceWatcher('account', () =>
      device.getActiveAccount()?.store.subscribe(mirrorActiveAccount),
    );
    mirrorActiveAccount();
  };

  const watchConnection = () =>
    replaceWatcher('connection', () =>
      services.connectivity.watchConnection(device.getServerUrl(), (connectionState) => {
        const isNowOnline = connectionState !== false;
        if (isNowOnline === isOnline()) return;
        dispatch(updateApp({ isOnline: isNowOnline }));
        restartLiveUpdates();
        if (isNowOnline) refetchAndSync();
      }),
    );

  watchConnection();
  watchActiveAccount();
  replaceWatcher('foreground', () =>
    services.appState.watchForeground((isNowForeground) => {
      if (isNowForeground !== isForeground) {
        isForeground = isNowForeground;
        restartLiveUpdates();
      }
      if (isForeground) refetchAndSync();
    }),
  );

  return {
    /** Call it after the active account changes. */
    watchActiveAccount,
    /** Call it after the server address changes. */
    watchConnection,
    requestSync,
    syncNow: async () => {
      await checkExpiry();
      return engine.syncNow();
    },
    stop: () => {
      isStopped = true;
      engine.stop();
      Object.keys(stopFunctions).forEach((name) => replaceWatcher(name, null));
    },
  };
};
