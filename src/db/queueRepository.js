import { AppError } from '../domain';
import { CORRUPT } from './encryptedStore';
import { openQueueIndex } from './queueIndex';
import { createCorruptRow, createQueueRow } from './queueRow';

const ITEM_PREFIX = 'items/';

/**
 * Opens the queue: one row per item, and their index. An item that the index lacks, because its
 * page is corrupt, returns as pending; the server ignores it if it was sent before.
 * @param {import('./encryptedStore').EncryptedStore} store
 * @param {string[]} rowNames The names of all rows of `store`.
 */
export const openQueueRepository = async (store, rowNames) => {
  const index = await openQueueIndex(store, rowNames);
  const readItems = (ids) => store.readMany(ids.map((id) => ITEM_PREFIX + id));

  const unindexedIds = rowNames
    .filter((name) => name.startsWith(ITEM_PREFIX))
    .map((name) => name.slice(ITEM_PREFIX.length))
    .filter((id) => !index.hasRow(id));
  const recoveredRows = (await readItems(unindexedIds))
    .map((item, itemIndex) =>
      item === CORRUPT ? createCorruptRow(unindexedIds[itemIndex]) : item && createQueueRow(item),
    )
    .filter(Boolean)
    .sort((a, b) => a.capturedMs - b.capturedMs);
  await store.write((batch) => index.changeInMemory(batch, { addedRows: recoveredRows }));

  const putItem = (batch, item) => batch.put(ITEM_PREFIX + item.transaction.id, item);

  const buildReplacements = (statesById) =>
    new Map(
      [...statesById]
        .filter(([id]) => index.hasRow(id))
        .map(([id, state]) => [id, { ...index.getRow(id), ...state }]),
    );

  const readReadableItems = async (ids) =>
    (await readItems(ids)).map((item) => (item === CORRUPT ? null : item));

  return {
    listRows: index.listRows,
    listUnitRows: index.listUnitRows,
    getRow: index.getRow,
    getCounts: index.getCounts,
    /** Resolves to each item, or null where it is unreadable. */
    readItems: readReadableItems,
    readItem: async (id) => {
      if (!index.hasRow(id)) throw new AppError('notFound');
      const [item] = await readReadableItems([id]);
      if (!item) throw new AppError('corrupt');
      return item;
    },
    addItems: (batch, items) => {
      items.forEach((item) => putItem(batch, item));
      index.change(batch, { addedRows: items.map(createQueueRow) });
    },
    replaceItem: (batch, id, item) => {
      batch.remove(ITEM_PREFIX + id);
      putItem(batch, item);
      index.change(batch, { replacements: new Map([[id, createQueueRow(item)]]) });
    },
    removeItems: (batch, ids) => {
      ids.forEach((id) => batch.remove(ITEM_PREFIX + id));
      index.change(batch, { replacements: new Map(ids.map((id) => [id, null])) });
    },
    /**
     * Stages new sync states.
     * @param {import('./encryptedStore').WriteBatch} batch
     * @param {Iterable<[string, Partial<import('./queueRow').QueueRow>]>} statesById
     */
    setStates: (batch, statesById) =>
      index.change(batch, { replacements: buildReplacements(statesById) }),
    /**
     * Moves those of `ids` that are in `fromState` to `toState`, without a write to storage.
     * @param {string[]} ids
     * @param {'pending' | 'sending'} fromState
     * @param {'pending' | 'sending'} toState
     */
    moveUnsentRows: (ids, fromState, toState) =>
      store.write((batch) => {
        const statesById = ids
          .filter((id) => index.getRow(id)?.syncState === fromState)
          .map((id) => [id, { syncState: toState }]);
        if (statesById.length === 0) return;
        index.changeInMemory(batch, { replacements: buildReplacements(statesById) });
      }),
  };
};
