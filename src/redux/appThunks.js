import { openDevice } from '../db/device';
import { parseServerUrl } from '../domain';
import { removeOrphanedPhotos, removeUnusedConfigurations } from '../sync/retention';
import { endExpiredSession } from '../sync/session';
import { updateApp } from './appSlice';
import { startRuntime } from './runtime';

const describeDevice = (device) => ({
  serverUrl: device.getServerUrl(),
  settings: device.getSettings(),
});

const openLocalData = async (services) => {
  const device = await openDevice(services);
  const account = device.getActiveAccount();
  // Housekeeping that fails is repeated at the next launch.
  await Promise.allSettled([
    services.files.clearTemporaryFiles(),
    account && endExpiredSession(account, services.clock.now()),
    account && removeUnusedConfigurations(account),
  ]);
  return device;
};

/** Opens the local data and starts syncing. It reports a failure through the launch status. */
export const launchApp =
  () =>
  (dispatch, getState, { services, app, runLifecycleStep }) =>
    runLifecycleStep(async () => {
      if (app.runtime) return;
      const isFirstLaunch = !app.device;
      if (isFirstLaunch) dispatch(updateApp({ launchStatus: 'loading' }));
      try {
        const device = app.device ?? (await openLocalData(services));
        Object.assign(app, { device });
        Object.assign(app, { runtime: startRuntime({ services, device, dispatch, getState }) });
      } catch (error) {
        dispatch(
          updateApp({ launchStatus: error.code === 'newerFormat' ? 'newerFormat' : 'unreadable' }),
        );
        return;
      }
      const requestedSync = app.runtime.requestSync();
      dispatch(updateApp({ ...describeDevice(app.device), launchStatus: 'ready' }));
      await requestedSync;

      // This lists every photo file, so the first screen does not wait for it.
      const account = app.device.getActiveAccount();
      if (isFirstLaunch && account) await removeOrphanedPhotos(account).catch(() => {});
    });

/** Stops syncing, live updates and every timer. */
export const stopApp =
  () =>
  (dispatch, getState, { app, runLifecycleStep }) =>
    runLifecycleStep(() => {
      app.runtime?.stop();
      Object.assign(app, { runtime: null });
    });

/**
 * Sets the server of the next sign-in. Throws `invalidServerUrl` or `httpsRequired`.
 * @param {string} text
 */
export const setServerUrl =
  (text) =>
  async (dispatch, getState, { services, app }) => {
    await app.device.setServerUrl(parseServerUrl(text, services.buildSettings));
    dispatch(updateApp(describeDevice(app.device)));
    app.runtime.watchConnection();
  };

/**
 * Stores settings of the device.
 * @param {{ language?: string | null, photoQuality?: string }} changes
 */
export const updateSettings =
  (changes) =>
  async (dispatch, getState, { app }) => {
    await app.device.updateSettings(changes);
    dispatch(updateApp(describeDevice(app.device)));
  };
