import { getEventsSocketArguments } from '../api';
import { computeBackoffMs } from './backoff';

// A busy project sends events all the time; each type is delivered at most once per interval.
const THROTTLE_INTERVAL_MS = 2000;

const parseEventType = (data) => {
  try {
    return JSON.parse(data).type;
  } catch {
    return null;
  }
};

/**
 * Listens to the server's change events, and reconnects with backoff.
 * @param {{ services: import('../context/services').Services,
 *   account: import('../db/account').Account, onEvent: (type: string) => void,
 *   onReconnect: () => void }} parameters Events may have been missed before `onReconnect`.
 * @returns {() => void} Closes the connection.
 */
export const watchServerEvents = ({ services, account, onEvent, onReconnect }) => {
  const throttles = new Map();
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const deliverEvent = (type) => {
    if (throttles.has(type)) {
      throttles.get(type).isEventWaiting = true;
      return;
    }
    const timer = setTimeout(() => {
      const { isEventWaiting } = throttles.get(type);
      throttles.delete(type);
      if (isEventWaiting) deliverEvent(type);
    }, THROTTLE_INTERVAL_MS);
    throttles.set(type, { timer, isEventWaiting: false });
    onEvent(type);
  };

  const openSocket = () => {
    const { url, protocols } = getEventsSocketArguments(
      account.serverUrl,
      account.getTokens().token,
    );
    socket = services.createWebSocket(url, protocols);
    socket.onopen = () => {
      if (failureCount > 0) onReconnect();
      failureCount = 0;
    };
    socket.onmessage = ({ data }) => {
      const type = parseEventType(data);
      if (type) deliverEvent(type);
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, computeBackoffMs(failureCount));
    };
  };

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    throttles.forEach(({ timer }) => clearTimeout(timer));
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
};
