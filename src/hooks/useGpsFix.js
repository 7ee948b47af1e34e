import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../context/services';

import { createGpsTracker } from './gpsTracker';
import { useIsForeground } from './useIsForeground';
import { usePermission } from './usePermission';

const trackers = new WeakMap();

const useGpsTracker = () => {
  const services = useServices();
  if (!trackers.has(services)) trackers.set(services, createGpsTracker(services));
  return trackers.get(services);
};

/**
 * Runs the shared position watch while the screen has focus. A new fix does not render the caller.
 * @returns {{ tracker: ReturnType<typeof createGpsTracker>,
 *   permission: ReturnType<typeof usePermission> }}
 */
export const useGpsWatch = () => {
  const tracker = useGpsTracker();
  const permission = usePermission('location');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = permission.isGranted && isFocused && isForeground;
  useEffect(() => (isActive ? tracker.acquireWatch() : undefined), [tracker, isActive]);
  return { tracker, permission };
};

/**
 * Renders the caller on each change of a watch from `useGpsWatch`.
 * @param {ReturnType<typeof useGpsWatch>} watch
 * @returns {{ status: 'searching' | 'ready' | 'timedOut' | 'denied',
 *   fix: import('../context/services').GpsFix | null }}
 */
export const useGpsState = ({ tracker, permission }) => {
  const state = useSyncExternalStore(tracker.subscribe, tracker.getState);
  return permission.isRefused ? { status: 'denied', fix: null } : state;
};

/**
 * Runs the shared position watch and returns its current fix and the location permission.
 * @returns {ReturnType<typeof useGpsState> & { permission: ReturnType<typeof usePermission> }}
 */
export const useGpsFix = () => {
  const watch = useGpsWatch();
  return { ...useGpsState(watch), permission: watch.permission };
};
