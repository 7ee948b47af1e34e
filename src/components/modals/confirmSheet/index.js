import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import AppText from '../../text/appText';
import BottomSheet from '../bottomSheet';

/**
 * A sheet that asks before an action.
 * @param {{ isVisible: boolean, title: string, message: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean, isLoading?: boolean, onConfirm: () => void,
 *   onClose: () => void }} props
 */
const ConfirmSheet = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onClose} />
        </>
      }
    >
      <AppText color="mutedText">{message}</AppText>
    </BottomSheet>
  );
};

export default ConfirmSheet;
