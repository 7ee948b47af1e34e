import { isQuantityField } from '../../../domain';
import { useTranslation } from '../../../translations';

/**
 * Returns the function that words an answered field of `txType`. A signature gives its signer.
 * @param {{ quantityField?: string, deductionFields?: string[] } | null} txType
 * @param {string} [quantityUnit]
 * @returns {(field: { key: string, kind: string }, values: Record<string, unknown>) => string}
 */
export const useValueText = (txType, quantityUnit) => {
  const { t, formatNumber, formatQuantity } = useTranslation();

  return ({ key, kind }, values) => {
    const value = values[key];
    if (kind === 'bool') return value ? t('common.yes') : t('common.no');
    if (kind === 'signature') return value.signerName;
    if (kind !== 'number') return value;
    return quantityUnit && isQuantityField(txType, key)
      ? formatQuantity(value, quantityUnit)
      : formatNumber(value);
  };
};
