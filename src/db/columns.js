// Decryption time grows with length, and most fields repeat a few UUIDs. A column is
// `[[sharedValue]]`, `[values]` or `[distinctValues, indexes]`.
const encodeColumn = (values) => {
  const distinctValues = [...new Set(values)];
  if (distinctValues.length === 1) return [distinctValues];
  // An index takes about 3 characters, so it pays only if many values repeat.
  if (distinctValues.length > values.length / 2) return [values];
  return [distinctValues, values.map((value) => distinctValues.indexOf(value))];
};

/**
 * Encodes records as one dictionary-compressed column per field. An absent field becomes null.
 * @param {object[]} records At least one.
 * @param {string[]} fieldNames The first field's values must be distinct.
 * @returns {unknown[][][]}
 */
export const encodeColumns = (records, fieldNames) =>
  fieldNames.map((name) => encodeColumn(records.map((record) => record[name] ?? null)));

/**
 * Reverses `encodeColumns`.
 * @param {unknown[][][]} columns
 * @param {string[]} fieldNames
 * @returns {object[]}
 */
export const decodeColumns = (columns, fieldNames) => {
  // Copying the first record fills every shared value at once.
  const firstRecord = Object.fromEntries(
    fieldNames.map((name, index) => [name, columns[index][0][0]]),
  );
  const records = columns[0][0].map(() => ({ ...firstRecord }));
  columns.forEach(([values, indexes], columnIndex) => {
    const name = fieldNames[columnIndex];
    if (values.length === 1) return;
    for (let index = 0; index < records.length; index += 1) {
      records[index][name] = values[indexes ? indexes[index] : index];
    }
  });
  return records;
};
