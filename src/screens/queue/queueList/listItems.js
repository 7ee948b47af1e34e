import { startOfDay } from 'date-fns/startOfDay';

/**
 * @typedef {{ type: 'row', key: string, row: object } | { type: 'failedHeading', key: string }
 *   | { type: 'dayHeading', key: string, dayStart: number }} QueueListItem
 */

const toRowItem = (row) => ({ type: 'row', key: row.id, row });

/**
 * Flattens queue rows into list items: the failed rows first, then the others under their day.
 * @param {object[]} rows Newest first.
 * @returns {QueueListItem[]}
 */
export const buildListItems = (rows) => {
  const failedItems = rows.filter((row) => row.syncState === 'failed').map(toRowItem);
  const items =
    failedItems.length > 0 ? [{ type: 'failedHeading', key: 'failed' }, ...failedItems] : [];

  let dayStart = Infinity;
  for (const row of rows.filter(({ syncState }) => syncState !== 'failed')) {
    const capturedAt = Date.parse(row.capturedAt);
    if (capturedAt < dayStart) {
      dayStart = startOfDay(capturedAt).getTime();
      items.push({ type: 'dayHeading', key: String(dayStart), dayStart });
    }
    items.push(toRowItem(row));
  }
  return items;
};
