/**
 * Limits `action` to one call per interval. A request within the interval runs at its end.
 * @param {() => void} action
 * @param {number} intervalMs
 * @returns {{ request: () => void, cancel: () => void }}
 */
export const createThrottle = (action, intervalMs) => {
  let timer = null;
  let isRequested = false;

  const runIfRequested = () => {
    timer = isRequested ? setTimeout(runIfRequested, intervalMs) : null;
    if (!isRequested) return;
    isRequested = false;
    action();
  };

  return {
    request: () => {
      isRequested = true;
      if (timer === null) runIfRequested();
    },
    cancel: () => clearTimeout(timer),
  };
};
