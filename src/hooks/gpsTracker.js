export const FIX_TIMEOUT_MS = 20_000;
export const MAX_FIX_AGE_MS = 30_000;
const RESTART_DELAY_MS = 5_000;

const SEARCHING = { status: 'searching', fix: null };
const TIMED_OUT = { status: 'timedOut', fix: null };

/**
 * @typedef {object} GpsState
 * @property {'searching' | 'ready' | 'timedOut'} status
 * @property {import('../context/services').GpsFix | null} fix Never older than `MAX_FIX_AGE_MS`.
 */

/**
 * Creates the owner of the one position watch. The watch runs from its first acquisition to its last release.
 * @param {import('../context/services').Services} services
 */
export const createGpsTracker = ({ location, clock }) => {
  const listeners = new Set();
  let state = SEARCHING;
  let referenceCount = 0;
  let stopWatch;
  let stateTimer;
  let restartTimer;
  let previousTimestamp;

  const getAgeMs = (fix) => Math.max(0, clock.now() - fix.timestamp);

  const setState = (nextState) => {
    clearTimeout(stateTimer);
    state = nextState;
    if (referenceCount > 0 && state.fix) {
      stateTimer = setTimeout(() => setState(SEARCHING), MAX_FIX_AGE_MS - getAgeMs(state.fix));
    } else if (referenceCount > 0 && state === SEARCHING) {
      stateTimer = setTimeout(() => setState(TIMED_OUT), FIX_TIMEOUT_MS);
    }
    listeners.forEach((listener) => listener());
  };

  // A watch starts with the system's cached fix, which may be from another site. Android dates a fix
  // by satellite time, so with a wrong device clock only a recent predecessor shows it is current.
  const handleFix = (fix) => {
    const now = clock.now();
    const intervalMs = fix.timestamp - previousTimestamp;
    previousTimestamp = fix.timestamp;
    if (Math.abs(now - fix.timestamp) <= MAX_FIX_AGE_MS) {
      setState({ status: 'ready', fix });
    } else if (intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS) {
      setState({ status: 'ready', fix: { ...fix, timestamp: now } });
    }
  };

  // A watch that failed because location was switched off does not resume by itself.
  const startWatch = () => {
    previousTimestamp = -Infinity;
    stopWatch = location.watchPosition(handleFix, () => {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(() => {
        stopWatch();
        startWatch();
      }, RESTART_DELAY_MS);
    });
  };

  const getFreshFix = () => (state.fix && getAgeMs(state.fix) <= MAX_FIX_AGE_MS ? state.fix : null);

  const releaseWatch = () => {
    referenceCount -= 1;
    if (referenceCount > 0) return;
    stopWatch();
    clearTimeout(stateTimer);
    clearTimeout(restartTimer);
  };

  const acquireWatch = () => {
    referenceCount += 1;
    if (referenceCount === 1) {
      setState(getFreshFix() ? state : SEARCHING);
      startWatch();
    }
    return releaseWatch;
  };

  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  /**
   * Resolves with a fresh fix, or with null once the search has timed out or `signal` aborts.
   * @param {AbortSignal} signal
   */
  const waitForFix = async (signal) => {
    acquireWatch();
    if (state.fix && !getFreshFix()) setState(SEARCHING);
    if (state === SEARCHING && !signal.aborted) {
      await new Promise((resolve) => {
        const endWait = () => {
          listeners.delete(endWait);
          signal.removeEventListener('abort', endWait);
          resolve();
        };
        listeners.add(endWait);
        signal.addEventListener('abort', endWait);
      });
    }
    releaseWatch();
    return state.fix;
  };

  return { getState: () => state, subscribe, acquireWatch, getFreshFix, waitForFix };
};
