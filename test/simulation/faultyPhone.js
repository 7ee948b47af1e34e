import { AppError } from '../../src/domain';
import { launchPhone } from '../jest/data/testPhone';
import { createPhoneParts } from './realPhone';

/** @typedef {Awaited<ReturnType<typeof createFaultyPhone>>} FaultyPhone */

const NETWORK_FAULT_PERCENT = 30;

const wrapFunctions = (object, wrapCall) =>
  Object.fromEntries(
    Object.entries(object)
      .filter(([, value]) => typeof value === 'function')
      .map(([name, call]) => [name, (...callArguments) => wrapCall(() => call(...callArguments))]),
  );

const throwOffline = () => {
  throw new AppError('offline');
};

// Each takes the function that sends the request, and the list of requests that arrive later.
const NETWORK_FAULTS = {
  lostRequest: throwOffline,
  lostResponse: (send) => send().then(throwOffline, throwOffline),
  concurrentDuplicate: async (send) => (await Promise.all([send(), send().catch(() => {})]))[0],
  lateDuplicate: (send, lateRequests) => {
    lateRequests.push(send);
    return send();
  },
  lateRequest: (send, lateRequests) => {
    lateRequests.push(send);
    return throwOffline();
  },
};

/**
 * Creates a signed-in phone whose network, storage and process can fail.
 * @param {{ tenant: import('./tenant').Tenant, random: import('./random').Random, name: string,
 *   location: object, clockOffsetMs: number, lateRequests: (() => Promise<unknown>)[] }} parameters
 */
export const createFaultyPhone = async ({
  tenant,
  random,
  name,
  location,
  clockOffsetMs,
  lateRequests,
}) => {
  const { device, server } = createPhoneParts(tenant.url);
  device.clockOffsetMs = clockOffsetMs;
  const phone = { name, location, device, app: null, hasNetworkFaults: false };
  let currentProcess = null;

  const sendRequest = async (send) =>
    phone.hasNetworkFaults && random.isChosen(NETWORK_FAULT_PERCENT)
      ? random.pickItem(Object.values(NETWORK_FAULTS))(send, lateRequests)
      : send();

  // A killed process can no longer reach storage or the network. Its last call may take effect.
  const startProcess = async () => {
    const appProcess = { callsLeft: Infinity };
    const callUnlessKilled = async (call) => {
      appProcess.callsLeft -= 1;
      if (appProcess.callsLeft > 0) return call();
      if (appProcess.callsLeft === 0 && random.isChosen(50)) await call();
      throw new Error('the process was killed');
    };
    const { storage, keychain, files } = device.services;
    const services = {
      ...device.services,
      storage: wrapFunctions(storage, callUnlessKilled),
      keychain: wrapFunctions(keychain, callUnlessKilled),
      files: wrapFunctions(files, callUnlessKilled),
    };
    const createApi = (options) =>
      wrapFunctions(server.createApi(options), (send) => callUnlessKilled(() => sendRequest(send)));
    currentProcess = appProcess;
    phone.app = await launchPhone({
      device: { ...device, services },
      server: { ...server, createApi },
    });
  };

  await startProcess();
  await phone.app.signIn({ username: tenant.getUsername(name) }, location);

  return Object.assign(phone, {
    /**
     * Kills the process at a random call of `act`, or after it, and launches the app again.
     * @param {() => Promise<unknown>} act
     */
    runAndKill: async (act) => {
      currentProcess.callsLeft = 1 + random.nextInteger(16);
      await act();
      currentProcess.callsLeft = -1;
      await startProcess();
    },
    runWithFullStorage: async (act) => {
      const storage = random.pickItem([device.storage, device.fileStorage]);
      storage.isFull = true;
      await act();
      storage.isFull = false;
    },
  });
};
