/**
 * Words breaches for the user, one sentence each: a rule's own message, or that of a GPS warning.
 * @param {import('../../domain/rules').Breach[]} breaches
 * @param {(key: string) => string} t
 * @returns {string}
 */
export const describeBreaches = (breaches, t) =>
  [...new Set(breaches.map(({ message, kind }) => message ?? t(`capture.warnings.${kind}`)))].join(
    '\n',
  );
