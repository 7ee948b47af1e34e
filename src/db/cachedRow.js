import { CORRUPT } from './encryptedStore';

/**
 * Loads a small row and keeps its value in memory. An absent or corrupt row has `defaultValue`.
 * @template Value
 * @param {import('./encryptedStore').EncryptedStore} store
 * @param {string} name
 * @param {Value} defaultValue
 * @returns {Promise<{ get: () => Value,
 *   set: (batch: import('./encryptedStore').WriteBatch, value: Value) => void,
 *   update: (getValue: (value: Value) => Value) => Promise<void> }>} `update` writes on its own.
 */
export const openCachedRow = async (store, name, defaultValue) => {
  const storedValue = await store.read(name);
  let currentValue = storedValue === null || storedValue === CORRUPT ? defaultValue : storedValue;

  const set = (batch, value) => {
    if (value === currentValue) return;
    batch.put(name, value);
    batch.onCommit(() => {
      currentValue = value;
    });
  };

  return {
    get: () => currentValue,
    set,
    update: (getValue) => store.write((batch) => set(batch, getValue(currentValue))),
  };
};
