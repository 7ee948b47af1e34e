import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from '../../../translations';
import ConfirmSheet from '../confirmSheet';

/**
 * Asks before the user leaves a screen while it `hasUnsavedInput`. The other props replace the
 * default wording.
 * @param {{ hasUnsavedInput: boolean, title?: string, message?: string, confirmLabel?: string }} props
 */
const DiscardGuard = ({ hasUnsavedInput, ...wording }) => {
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
      {...wording}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
};

export default DiscardGuard;
