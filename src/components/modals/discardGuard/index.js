import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../../translations';
import ConfirmSheet from '../confirmSheet';

/**
 * Asks before the user leaves a screen while it `hasUnsavedInput`.
 * @param {{ hasUnsavedInput: boolean }} props
 */
const DiscardGuard = ({ hasUnsavedInput }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      title={t('discardInput.title')}
      message={t('discardInput.message')}
      confirmLabel={t('discardInput.confirm')}
      cancelLabel={t('discardInput.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
