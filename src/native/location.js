import Geolocation from '@react-native-community/geolocation';

const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

// Subscribers share one native watch: the library derives a watch ID from the number of open
// watches, so overlapping ones can get the same ID.
const subscribers = new Set();
let watchId = null;

const publishPosition = ({ coords, timestamp, mocked }) => {
  // iOS marks invalid coordinates with a negative accuracy.
  if (coords.accuracy < 0) return;
  const fix = {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp: Math.round(timestamp),
    isMocked: Boolean(mocked),
  };
  subscribers.forEach(({ onFix }) => onFix(fix));
};

const publishError = () => subscribers.forEach(({ onError }) => onError());

const stopNativeWatch = () => {
  if (watchId !== null) Geolocation.clearWatch(watchId);
  watchId = null;
};

/** @type {import('../context/services').Services['location']} */
export const location = {
  watchPosition(onFix, onError) {
    const subscriber = { onFix, onError };
    subscribers.add(subscriber);
    // Android does not resume a watch that started with location turned off, so restart it.
    stopNativeWatch();
    watchId = Geolocation.watchPosition(publishPosition, publishError, WATCH_OPTIONS);
    return () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) stopNativeWatch();
    };
  },
};
