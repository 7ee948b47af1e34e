/**
 * Creates a value whose changes can be watched.
 * @template T
 * @param {T} initialValue
 * @returns {{ get: () => T, set: (value: T) => void,
 *   subscribe: (listener: (value: T) => void) => () => void }}
 */
export const createObservable = (initialValue) => {
  let currentValue = initialValue;
  const listeners = new Set();

  return {
    get: () => currentValue,
    set: (value) => {
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
