const foldText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();

/**
 * Reports whether `text` contains `query`, ignoring case, accents and spaces around the query.
 * @param {string} text
 * @param {string} query
 */
export const matchesQuery = (text, query) => foldText(text).includes(foldText(query.trim()));
