import { CORRUPT } from './encryptedStore';
import { decodePage, encodePage } from './queueRow';
import { forEachChunk } from './scheduling';

const PAGE_PREFIX = 'index/';
// A save rewrites the last page, so its cost does not depend on the length of the queue.
const PAGE_SIZE = 32;
const PAGES_PER_READ = 32;

/**
 * Loads the queue index: every item's row, in the order in which the items were saved.
 * It skips a corrupt page.
 * @param {import('./encryptedStore').EncryptedStore} store
 * @param {string[]} rowNames The names of all rows of `store`.
 */
export const openQueueIndex = async (store, rowNames) => {
  const pages = new Map();
  const pageNumberById = new Map();
  // Never shrinks: a listed page may no longer hold a row of the unit.
  const pageNumbersByUnitId = new Map();
  const rowCounts = { pending: 0, sending: 0, sent: 0, failed: 0 };
  const storedPageNumbers = rowNames
    .filter((name) => name.startsWith(PAGE_PREFIX))
    .map((name) => Number(name.slice(PAGE_PREFIX.length)))
    .sort((a, b) => a - b);
  let lastPageNumber = storedPageNumbers.at(-1) ?? 0;
  let allRows = null;

  const setPage = (rows, pageNumber) => {
    for (const { id, syncState } of pages.get(pageNumber) ?? []) {
      pageNumberById.delete(id);
      rowCounts[syncState] -= 1;
    }
    for (const { id, unitId, syncState } of rows) {
      pageNumberById.set(id, pageNumber);
      rowCounts[syncState] += 1;
      const pageNumbers = pageNumbersByUnitId.get(unitId) ?? [];
      if (!pageNumbers.includes(pageNumber))
        pageNumbersByUnitId.set(unitId, [...pageNumbers, pageNumber]);
    }
    if (rows.length > 0) pages.set(pageNumber, rows);
    else pages.delete(pageNumber);
    lastPageNumber = Math.max(lastPageNumber, pageNumber);
    allRows = null;
  };

  const computeChangedPages = ({ addedRows = [], replacements = new Map() }) => {
    const changedPages = new Map();
    const getPage = (pageNumber) => changedPages.get(pageNumber) ?? pages.get(pageNumber) ?? [];

    for (const pageNumber of new Set(
      [...replacements.keys()].map((id) => pageNumberById.get(id)),
    )) {
      const rows = getPage(pageNumber).map((row) =>
        replacements.has(row.id) ? replacements.get(row.id) : row,
      );
      changedPages.set(pageNumber, rows.filter(Boolean));
    }
    let pageNumber = lastPageNumber;
    for (const row of addedRows) {
      if (getPage(pageNumber).length >= PAGE_SIZE) pageNumber += 1;
      changedPages.set(pageNumber, [...getPage(pageNumber), row]);
    }
    return changedPages;
  };

  await forEachChunk(storedPageNumbers, PAGES_PER_READ, async (pageNumbers) => {
    const values = await store.readMany(pageNumbers.map((pageNumber) => PAGE_PREFIX + pageNumber));
    values.forEach((columns, index) => {
      if (columns !== null && columns !== CORRUPT) setPage(decodePage(columns), pageNumbers[index]);
    });
  });

  return {
    hasRow: (id) => pageNumberById.has(id),
    getRow: (id) => pages.get(pageNumberById.get(id))?.find((row) => row.id === id) ?? null,
    listUnitRows: (unitId) =>
      [...(pageNumbersByUnitId.get(unitId) ?? [])]
        .sort((a, b) => a - b)
        .flatMap((pageNumber) => pages.get(pageNumber) ?? [])
        .filter((row) => row.unitId === unitId),
    getCounts: () => {
      const { pending, sending, sent, failed } = rowCounts;
      return { pending: pending + sending, sent, failed, unsent: pending + sending + failed };
    },
    /** Returns the same array until a row changes. */
    listRows: () => {
      allRows ??= [].concat(...pages.values());
      return allRows;
    },
    /**
     * Stages the one change to the index that a batch may hold.
     * @param {import('./encryptedStore').WriteBatch} batch
     * @param {{ addedRows?: import('./queueRow').QueueRow[],
     *   replacements?: Map<string, import('./queueRow').QueueRow | null> }} change `replacements`
     *   is keyed by the IDs of existing rows; null removes a row.
     */
    change: (batch, change) => {
      const changedPages = computeChangedPages(change);
      changedPages.forEach((rows, pageNumber) => {
        if (rows.length > 0) batch.put(PAGE_PREFIX + pageNumber, encodePage(rows));
        else batch.remove(PAGE_PREFIX + pageNumber);
      });
      batch.onCommit(() => changedPages.forEach(setPage));
    },
    /**
     * Like `change`, for what the next launch can derive again. It works with full storage.
     * @param {import('./encryptedStore').WriteBatch} batch
     * @param {object} change
     */
    changeInMemory: (batch, change) => {
      batch.onCommit(() => computeChangedPages(change).forEach(setPage));
    },
  };
};
