import { getEventsSocketArguments } from '../api';
import { parseJson } from '../api/responses';
import { computeBackoffMs } from './backoff';
import { createThrottle } from './throttle';

// A busy project sends events all the time, and a sync costs three requests.
const REFETCH_INTERVAL_MS = 2000;
const STATUS_SYNC_INTERVAL_MS = 10_000;

/**
 * Listens to the server's change events, and reconnects with backoff.
 * @param {{ services: import('../context/services').Services,
 *   account: import('../db/account').Account, refetchScreens: () => void,
 *   requestSync: () => void }} parameters
 * @returns {() => void} Closes the connection.
 */
export const watchServerEvents = ({ services, account, refetchScreens, requestSync }) => {
  const refetchThrottle = createThrottle(refetchScreens, REFETCH_INTERVAL_MS);
  const statusSyncThrottle = createThrottle(requestSync, STATUS_SYNC_INTERVAL_MS);
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const handleEvent = (type) => {
    refetchThrottle.request();
    if (type === 'transactions') statusSyncThrottle.request();
    if (type === 'configuration' || type === 'account') requestSync();
  };

  const openSocket = () => {
    const { url, protocols } = getEventsSocketArguments(
      account.serverUrl,
      account.getTokens().token,
    );
    socket = services.createWebSocket(url, protocols);
    socket.onopen = () => {
      // Any event may have been missed while the socket was closed.
      if (failureCount > 0) handleEvent('account');
      failureCount = 0;
    };
    socket.onmessage = ({ data }) => {
      const type = parseJson(data)?.type;
      if (type) handleEvent(type);
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, computeBackoffMs(failureCount));
    };
  };

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    refetchThrottle.cancel();
    statusSyncThrottle.cancel();
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
};
