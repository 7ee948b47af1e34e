/**
 * Creates a location service that reports `position` when a watch starts and whenever it is set.
 * A null position gives no fix; one without a `timestamp` is current.
 * @param {ReturnType<typeof import('./observable').createObservable>} position
 * @param {{ now: () => number }} clock
 */
export const createFakeLocation = (position, clock) => ({
  watchPosition: (onFix) => {
    const reportFix = (fix) => {
      if (fix) onFix({ accuracyM: 6, isMocked: false, timestamp: clock.now(), ...fix });
    };
    reportFix(position.get());
    return position.subscribe(reportFix);
  },
});
