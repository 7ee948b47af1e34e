import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { showToast } from '../components/feedback/toast';
import { selectSync } from '../redux';
import { useTranslation } from '../translations';

const describeResult = (result, { t, translateError }) => {
  const { sentCount, failedCount, pendingCount, errorCode } = result;
  if (failedCount > 0) {
    const title = t('queue.results.failed', { count: failedCount });
    return { tone: 'danger', title, message: t('queue.results.failedMessage') };
  }
  if (pendingCount > 0) {
    const title = t('queue.results.pending', { count: pendingCount });
    return { tone: 'warning', title, message: translateError({ code: errorCode }) };
  }
  if (sentCount > 0) {
    return { tone: 'success', title: t('queue.results.sent', { count: sentCount }) };
  }
  if (errorCode) return { tone: 'warning', title: translateError({ code: errorCode }) };
  return { tone: 'success', title: t('queue.results.upToDate') };
};

/**
 * Shows the result of a manual sync, and of any sync with a rejected transaction. An automatic
 * success stays silent, because it would replace the warnings of the save that started it.
 */
export const useSyncToasts = () => {
  const translator = useTranslation();
  const result = useSelector((state) => selectSync(state).lastResult);
  const lastSeenResult = useRef(result);

  useEffect(() => {
    if (result === lastSeenResult.current) return;
    lastSeenResult.current = result;
    if (result?.isManual || result?.failedCount > 0) showToast(describeResult(result, translator));
  }, [result, translator]);
};
