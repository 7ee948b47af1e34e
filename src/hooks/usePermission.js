import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/services';

// The system shows one permission dialog at a time and drops a request made during another.
const lastRequests = new WeakMap();
const enqueueRequest = (permissions, name) => {
  const sendRequest = () => permissions.requestPermission(name).catch(() => 'denied');
  const request = (lastRequests.get(permissions) ?? Promise.resolve()).then(sendRequest);
  lastRequests.set(permissions, request);
  return request;
};

/**
 * Tracks a permission. It is checked whenever the screen gains focus or the app returns from the
 * system settings, and requested once per mount. `status` is null until the answer is known.
 * @param {'camera' | 'location'} name
 * @returns {{ status: import('../context/services').PermissionStatus | null, isGranted: boolean,
 *   isRefused: boolean, openSettings: () => Promise<void> }}
 */
export const usePermission = (name) => {
  const { permissions, appState } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    permissions
      .checkPermission(name)
      .then((checked) => (checked === 'denied' ? enqueueRequest(permissions, name) : checked))
      .then(setStatus, () => setStatus('unavailable'));
  }, [permissions, name]);

  const isAnswered = status !== null;
  useEffect(() => {
    if (!isAnswered || !isFocused) return undefined;
    const checkStatus = () =>
      permissions.checkPermission(name).then(setStatus, () => setStatus('unavailable'));
    checkStatus();
    return appState.watchForeground((isForeground) => isForeground && checkStatus());
  }, [permissions, appState, name, isAnswered, isFocused]);

  const openSettings = useCallback(() => permissions.openSettings(), [permissions]);

  return {
    status,
    isGranted: status === 'granted',
    isRefused: isAnswered && status !== 'granted',
    openSettings,
  };
};
