import { useDispatch } from 'react-redux';
import { showToast } from '../../components/feedback/toast';
import { useErrorToast } from '../../components/feedback/toast/useErrorToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { refreshConfiguration } from '../../redux';
import { useTranslation } from '../../translations';

/**
 * Downloads the user's projects and their configuration on request, and shows the result.
 * @returns {ReturnType<typeof useAsyncAction>}
 */
export const useConfigurationRefresh = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return useAsyncAction(async () => {
    const { hasChanged } = await dispatch(refreshConfiguration());
    const title = hasChanged ? t('settings.refreshChanged') : t('settings.refreshUnchanged');
    showToast({ tone: 'success', title });
  }, useErrorToast());
};
