import { checkForm, getRowForm, sumQuantities } from '../../../domain';

const getStatus = ({ error, blocks, warnings }, isLookedUp) => {
  if (!isLookedUp) return 'checking';
  if (error || blocks.length > 0) return 'blocked';
  return warnings.length > 0 ? 'warning' : 'ready';
};

/**
 * Checks every row of a batch. GPS warnings are left out, as the footer shows them once for all.
 * @param {{ configuration: object, form: import('../../../domain/form').Form,
 *   knownUnits: Map<string, object | null>, locale: string }} parameters `form` has a capture time.
 * @returns {object[]} The result of `checkForm` plus `row`, its first `error`, and a `status`.
 */
export const checkRows = ({ configuration, form, knownUnits, locale }) =>
  form.rows.map((row) => {
    const knownUnit = knownUnits.get(row.unitId);
    const check = checkForm({
      configuration,
      form: getRowForm(form, row, configuration),
      knownUnit,
      locale,
    });
    const { fields, ...otherErrors } = check.errors;
    const [error] = [...Object.values(otherErrors), ...Object.values(fields)];
    const result = {
      ...check,
      row,
      error,
      warnings: check.warnings.filter(({ ruleId }) => ruleId),
    };
    return { ...result, status: getStatus(result, knownUnit !== undefined) };
  });

/**
 * Totals the quantities of rows per quantity unit, since mass and volume cannot be added.
 * @param {ReturnType<typeof checkRows>} results
 * @returns {{ quantityUnit: string, quantity: number }[]}
 */
export const totalQuantities = (results) => {
  const measured = results.filter(({ quantity, unitType }) => quantity !== null && unitType);
  return [...new Set(measured.map(({ unitType }) => unitType.quantityUnit))].map(
    (quantityUnit) => ({
      quantityUnit,
      quantity: sumQuantities(
        measured
          .filter(({ unitType }) => unitType.quantityUnit === quantityUnit)
          .map(({ quantity }) => quantity),
      ),
    }),
  );
};
