import { useTranslation } from '../../../translations';
import { showToast } from '.';

/**
 * Returns a function that shows an error's translated cause in a toast.
 * @returns {(error: { code?: string }) => void}
 */
export const useErrorToast = () => {
  const { translateError } = useTranslation();
  return (error) => showToast({ tone: 'danger', title: translateError(error) });
};
