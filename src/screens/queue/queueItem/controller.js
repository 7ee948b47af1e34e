import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useErrorToast } from '../../../components/feedback/toast/useErrorToast';
import { ROUTES } from '../../../constants/routes';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { deleteQueueItem, loadQueueItem, retryQueueItem } from '../../../redux';

/**
 * Decrypts a queue item, and runs the actions of a failed one.
 * @param {{ id: string, projectId: string, unitId: string, syncState: string }} row
 */
export const useQueueItemController = (row) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const [result, setResult] = useState({ item: null, error: null });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const loadItem = useCallback(() => {
    dispatch(loadQueueItem(row.id)).then(
      (item) => setResult({ item, error: null }),
      (error) => setResult({ item: null, error }),
    );
  }, [dispatch, row.id]);
  // A retry can make a corrupt item readable again.
  useEffect(loadItem, [loadItem, row.syncState]);

  const retry = useAsyncAction(() => dispatch(retryQueueItem(row.id)), showError);
  const deletion = useAsyncAction(() => {
    setIsConfirmingDelete(false);
    return dispatch(deleteQueueItem(row.id));
  }, showError);

  return {
    ...result,
    loadItem,
    retry,
    deletion,
    isConfirmingDelete,
    setIsConfirmingDelete,
    openEditor: () => navigation.navigate(ROUTES.EDIT_TRANSACTION, { transactionId: row.id }),
    openTicket: () => navigation.navigate(ROUTES.TICKET, { transactionId: row.id }),
    openUnit: () => navigation.navigate(ROUTES.UNIT_DETAIL, { unitId: row.unitId }),
  };
};
