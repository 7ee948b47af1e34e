// Android writes a larger row without an error, then cannot read it.
const MAX_READABLE_ROW_LENGTH = 2 * 1024 * 1024;

/**
 * Creates in-memory key-value storage. Set `isFull` to fail writes, `isUnreadable` to fail reads
 * and `writeDelayMs` to slow writes; `rows` holds the contents.
 */
export const createFakeStorage = () => {
  const storage = { rows: new Map(), isFull: false, isUnreadable: false, writeDelayMs: 0 };

  const assertReadable = () => {
    if (storage.isUnreadable) throw new Error('storage is unreadable');
  };

  const readRow = (key) => {
    assertReadable();
    const value = storage.rows.get(key) ?? null;
    if (value?.length > MAX_READABLE_ROW_LENGTH) throw new Error(`row ${key} is too big to read`);
    return value;
  };

  return Object.assign(storage, {
    getItem: async (key) => readRow(key),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, readRow(key)])),
    setMany: async (entries) => {
      if (storage.writeDelayMs > 0) {
        await new Promise((resolve) => {
          setTimeout(resolve, storage.writeDelayMs);
        });
      }
      if (storage.isFull) throw new Error('database or disk is full');
      Object.entries(entries).forEach(([key, value]) => storage.rows.set(key, value));
    },
    removeMany: async (keys) => keys.forEach((key) => storage.rows.delete(key)),
    getAllKeys: async () => {
      assertReadable();
      return [...storage.rows.keys()];
    },
  });
};
