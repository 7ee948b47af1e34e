import { HOUR_MS, MINUTE_MS } from '../../../src/domain';
import { createGpsTracker, FIX_TIMEOUT_MS, MAX_FIX_AGE_MS } from '../../../src/hooks/gpsTracker';

const createTracker = () => {
  const watches = [];
  const location = {
    watchPosition: (onFix, onError) => {
      const watch = { onFix, onError, isRunning: true };
      watches.push(watch);
      return () => {
        watch.isRunning = false;
      };
    },
  };
  const tracker = createGpsTracker({ location, clock: { now: () => Date.now() } });
  return { tracker, watches, listRunning: () => watches.map(({ isRunning }) => isRunning) };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('callers share one watch, which stops with the last of them', () => {
  const { tracker, listRunning } = createTracker();
  const releaseFirst = tracker.acquireWatch();
  const releaseSecond = tracker.acquireWatch();

  releaseFirst();
  expect(listRunning()).toEqual([true]);
  releaseSecond();
  expect(listRunning()).toEqual([false]);
});

test('a fix that is not renewed expires and starts a new search', () => {
  const { tracker, watches } = createTracker();
  tracker.acquireWatch();
  watches[0].onFix({ lat: 45, lng: -73, accuracyM: 5, timestamp: Date.now() });

  jest.advanceTimersByTime(MAX_FIX_AGE_MS);

  expect(tracker.getState()).toEqual({ status: 'searching', fix: null });
});

test('after the timeout, waitForFix answers null at once', async () => {
  const { tracker } = createTracker();
  tracker.acquireWatch();
  jest.advanceTimersByTime(FIX_TIMEOUT_MS);

  await expect(tracker.waitForFix(new AbortController().signal)).resolves.toBeNull();
});

describe.each([
  ['fast', -HOUR_MS],
  ['slow', HOUR_MS],
])('with a device clock that is an hour %s', (description, offsetMs) => {
  const createFix = (ageMs) => ({ lat: 45, lng: -73, timestamp: Date.now() + offsetMs - ageMs });

  test('the cached fix is ignored, even if it repeats', () => {
    const { tracker, watches } = createTracker();
    tracker.acquireWatch();

    watches[0].onFix(createFix(40 * MINUTE_MS));
    watches[0].onFix(createFix(40 * MINUTE_MS));

    expect(tracker.getFreshFix()).toBeNull();
  });

  test('the second of two consecutive fixes is accepted', () => {
    const { tracker, watches } = createTracker();
    tracker.acquireWatch();

    watches[0].onFix(createFix(1000));
    watches[0].onFix(createFix(0));

    expect(tracker.getFreshFix()).toMatchObject({ lat: 45, lng: -73 });
  });

  test('a fix of an earlier watch does not validate the cached fix', () => {
    const { tracker, watches } = createTracker();
    const releaseWatch = tracker.acquireWatch();
    watches[0].onFix(createFix(40 * MINUTE_MS + 1000));
    releaseWatch();

    tracker.acquireWatch();
    watches[1].onFix(createFix(40 * MINUTE_MS));

    expect(tracker.getFreshFix()).toBeNull();
  });
});

test('a failed watch is replaced', () => {
  const { tracker, watches, listRunning } = createTracker();
  tracker.acquireWatch();
  watches[0].onError();

  jest.advanceTimersByTime(FIX_TIMEOUT_MS);

  expect(listRunning()).toEqual([false, true]);
});
