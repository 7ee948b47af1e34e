import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { useServices } from '../context/services';

/**
 * Returns the start of the local day in epoch milliseconds, and renders the caller again when the
 * app returns to the foreground on another day.
 * @returns {number}
 */
export const useTodayStart = () => {
  const { appState, clock } = useServices();
  return useSyncExternalStore(appState.watchForeground, () => startOfDay(clock.now()).getTime());
};
