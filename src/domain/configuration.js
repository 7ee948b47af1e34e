/** @typedef {import('../api/schema').components['schemas']['Configuration']} Configuration */

/**
 * Returns the item with `id`, or null.
 * @template {{ id: string }} Item
 * @param {Item[]} items
 * @param {string | null} id
 * @returns {Item | null}
 */
export const findById = (items, id) => items.find((item) => item.id === id) ?? null;

/**
 * Returns the configured label of `status`, else its key as words: "in_transit" gives "In transit".
 * @param {Configuration | null} configuration
 * @param {string} status
 */
export const getStatusLabel = (configuration, status) =>
  configuration?.statuses?.find(({ key }) => key === status)?.label ??
  status.replace(/_/g, ' ').replace(/^./, (initial) => initial.toUpperCase());

/**
 * Tells whether transactions of `txType` name a stockpile.
 * @param {{ kind: string }} txType
 */
export const usesStockpile = (txType) => txType.kind === 'merge' || txType.kind === 'split';
