import { formatNumberInput } from '../../../domain';
import { useTranslation } from '../../../translations';

const EXAMPLE_NUMBER = 12.5;

/**
 * Returns the function that words a validation error of the domain, or gives null for no error.
 * @returns {(error?: { code: string } | null) => string | null}
 */
export const useErrorText = () => {
  const { t, locale } = useTranslation();
  const formatValue = (value) => (value === undefined ? '' : formatNumberInput(value, locale));

  return (error) =>
    error
      ? t(`capture.errors.${error.code}`, {
          count: error.min,
          min: formatValue(error.min),
          max: formatValue(error.max),
          first: formatValue(error.readings?.[0]),
          second: formatValue(error.readings?.[1]),
          example: formatValue(EXAMPLE_NUMBER),
        })
      : null;
};
