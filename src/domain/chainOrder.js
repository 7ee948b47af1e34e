// Maps each ID to its predecessor's, without the references that lie on a cycle.
const findPredecessorIds = (transactions) => {
  const predecessorIds = new Map(transactions.map((item) => [item.id, item.previousTransactionId]));
  const visitedIds = new Set();
  for (const transaction of transactions) {
    const path = [];
    let { id } = transaction;
    while (predecessorIds.has(id) && !visitedIds.has(id)) {
      visitedIds.add(id);
      path.push(id);
      id = predecessorIds.get(id);
    }
    const cycleIds = path.includes(id) ? path.slice(path.indexOf(id)) : [];
    cycleIds.forEach((cycleId) => predecessorIds.delete(cycleId));
  }
  return predecessorIds;
};

/**
 * Orders one unit's transactions as the server does: by time, then ID, with each one's
 * predecessors first. A missing or cyclic `previousTransactionId` is ignored.
 * @template {{ id: string, previousTransactionId?: string | null }} Transaction
 * @param {Transaction[]} transactions Each has an `effectiveAt` or a `capturedAt`.
 * @returns {Transaction[]}
 */
export const orderChain = (transactions) => {
  const getTime = (transaction) => Date.parse(transaction.effectiveAt ?? transaction.capturedAt);
  const byTime = [...transactions].sort(
    (a, b) => getTime(a) - getTime(b) || (a.id < b.id ? -1 : 1),
  );
  const unemitted = new Map(byTime.map((transaction) => [transaction.id, transaction]));
  const predecessorIds = findPredecessorIds(transactions);

  return byTime.flatMap(({ id }) => {
    const lineage = [];
    let transaction = unemitted.get(id);
    while (transaction) {
      unemitted.delete(transaction.id);
      lineage.push(transaction);
      transaction = unemitted.get(predecessorIds.get(transaction.id));
    }
    return lineage.reverse();
  });
};
