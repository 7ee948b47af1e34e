import { decodeColumns, encodeColumns } from './columns';
import { CORRUPT } from './encryptedStore';
import { forEachChunk } from './scheduling';

const ROW_PREFIX = 'units/';
// 100,000 units give buckets of about 50, which decrypt in a few milliseconds.
const BUCKET_COUNT = 2039;
const BUCKETS_PER_WRITE = 5;
const MAX_CACHED_BUCKET_COUNT = 400;

const getBucketName = (projectId, unitId) => {
  let hash = 0;
  for (let index = 0; index < unitId.length; index += 1) {
    hash = (hash * 257 + unitId.charCodeAt(index)) % BUCKET_COUNT;
  }
  return `${ROW_PREFIX}${projectId}/${hash}`;
};

const toRecord = (unit) => {
  // As numbers, the two times take a third of the bytes to encrypt.
  const lastTxMs = unit.lastTxAt ? Date.parse(unit.lastTxAt) : null;
  return {
    id: unit.id,
    unitTypeId: unit.unitTypeId,
    status: unit.status,
    statusAgeMs: unit.statusSince ? lastTxMs - Date.parse(unit.statusSince) : null,
    lastLocationId: unit.lastLocationId,
    lastTxMs,
    lastTransactionId: unit.lastTransactionId,
    lastTxTypeId: unit.lastTxTypeId,
    destinationLocationId: unit.destinationLocationId,
    dispatchedQuantity: unit.dispatchedQuantity,
    dispatchDestinationId: unit.dispatchDestinationId,
    balance: unit.balance,
    coveredSequence: unit.coveredSequence,
  };
};

const STORED_FIELDS = Object.keys(toRecord({}));

const fromRecord = ({ lastTxMs, statusAgeMs, ...unit }) => ({
  ...unit,
  lastTxAt: lastTxMs === null ? null : new Date(lastTxMs).toISOString(),
  statusSince: statusAgeMs === null ? null : new Date(lastTxMs - statusAgeMs).toISOString(),
});

const decodeBucket = (value) =>
  value === null || value === CORRUPT ? [] : decodeColumns(value, STORED_FIELDS);

/**
 * Creates the repository of unit statuses as the server reported them, stored in hash buckets.
 * @param {import('./encryptedStore').EncryptedStore} store
 */
export const createUnitRepository = (store) => {
  // Saving a batch looks up again the 200 units that were just scanned.
  const recentBuckets = new Map();
  const corruptProjectIds = new Set();

  const readBuckets = async (projectId, names) => {
    const values = await store.readMany(names);
    if (values.includes(CORRUPT)) corruptProjectIds.add(projectId);
    return values.map(decodeBucket);
  };

  const writeBuckets = (projectId, buckets) =>
    store.write(async (batch) => {
      const storedBuckets = await readBuckets(
        projectId,
        buckets.map(([name]) => name),
      );
      buckets.forEach(([name, changedUnits], index) => {
        const keptUnits = storedBuckets[index].filter(({ id }) => !changedUnits.has(id));
        batch.put(name, encodeColumns([...keptUnits, ...changedUnits.values()], STORED_FIELDS));
        batch.onCommit(() => recentBuckets.delete(name));
      });
    });

  return {
    /** The projects in which a bucket was found corrupt; their statuses need a full download. */
    corruptProjectIds,
    findUnit: async (projectId, unitId) => {
      const name = getBucketName(projectId, unitId);
      if (!recentBuckets.has(name)) {
        if (recentBuckets.size >= MAX_CACHED_BUCKET_COUNT) recentBuckets.clear();
        recentBuckets.set(name, readBuckets(projectId, [name]));
      }
      try {
        const [units] = await recentBuckets.get(name);
        const unit = units.find(({ id }) => id === unitId);
        return unit ? fromRecord(unit) : null;
      } catch (error) {
        recentBuckets.delete(name);
        throw error;
      }
    },
    /**
     * Creates a buffer of units, so that a download of many pages rewrites each bucket once.
     * @param {string} projectId
     */
    createWriter: (projectId) => {
      const buckets = new Map();
      return {
        add: (unit) => {
          const name = getBucketName(projectId, unit.id);
          if (!buckets.has(name)) buckets.set(name, new Map());
          buckets.get(name).set(unit.id, toRecord(unit));
        },
        flush: async () => {
          await forEachChunk([...buckets], BUCKETS_PER_WRITE, (chunk) =>
            writeBuckets(projectId, chunk),
          );
          buckets.clear();
        },
      };
    },
    clear: async () => {
      await store.removeAll(ROW_PREFIX);
      recentBuckets.clear();
    },
  };
};
