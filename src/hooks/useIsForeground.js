import { useEffect, useState } from 'react';

import { useServices } from '../context/services';

/**
 * Returns whether the app is in the foreground.
 * @returns {boolean}
 */
export const useIsForeground = () => {
  const { appState } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appState.watchForeground(setIsForeground), [appState]);
  return isForeground;
};
