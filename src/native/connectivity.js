import NetInfo from '@react-native-community/netinfo';

const HEALTHY_STATUS = 204;

/**
 * Supports one watcher at a time: `NetInfo.configure` drops all earlier listeners.
 * @type {import('../context/services').Services['connectivity']}
 */
export const connectivity = {
  watchConnection(serverUrl, listener) {
    let isStopped = false;
    let reportedState;
    const reportState = (isOnline) => {
      if (isStopped || isOnline === reportedState) return;
      reportedState = isOnline;
      listener(isOnline);
    };

    NetInfo.configure({
      // The default is a Google host.
      reachabilityUrl: `${serverUrl}/health`,
      useNativeReachability: false,
      // Android's own verdict still reaches listeners, and is false on a network without internet
      // access. NetInfo emits a probe's result only when it changes, so report each one here.
      async reachabilityTest(response) {
        const isOnline = response.status === HEALTHY_STATUS;
        reportState(isOnline);
        return isOnline;
      },
    });
    const unsubscribe = NetInfo.addEventListener((state) =>
      reportState(state.isInternetReachable ?? null),
    );

    return () => {
      isStopped = true;
      unsubscribe();
    };
  },
};
