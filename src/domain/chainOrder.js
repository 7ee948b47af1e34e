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

  return byTime.flatMap(({ id }) => {
    const lineage = [];
    let transaction = unemitted.get(id);
    while (transaction) {
      unemitted.delete(transaction.id);
      lineage.push(transaction);
      transaction = unemitted.get(transaction.previousTransactionId);
    }
    return lineage.reverse();
  });
};
