import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '../../../domain';
import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import Chip from '../../buttons/chip';
import TextField from '../../inputs/textField';
import BottomSheet from '../../modals/bottomSheet';
import AppText from '../../text/appText';

/**
 * Asks why a blocking rule is overridden. A tap on one of `commonReasons` submits it. The sheet
 * stays mounted, so a typed reason survives a failed save.
 * @param {{ isVisible: boolean, commonReasons?: string[], onSubmit: (reason: string) => void,
 *   onClose: () => void }} props
 */
const OverrideSheet = ({ isVisible, commonReasons = [], onSubmit, onClose }) => {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [isChecked, setIsChecked] = useState(false);
  const trimmedReason = reason.trim();

  const submitReason = (chosenReason) => {
    onClose();
    onSubmit(chosenReason);
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('capture.exception.action')}
      footer={
        <Button
          label={t('capture.exception.save')}
          onPress={() => (trimmedReason ? submitReason(trimmedReason) : setIsChecked(true))}
        />
      }
      onClose={onClose}
    >
      <AppText color="mutedText">{t('capture.exception.message')}</AppText>
      {commonReasons.map((commonReason) => (
        <Chip
          key={commonReason}
          isOutlined
          label={commonReason}
          onPress={() => submitReason(commonReason)}
        />
      ))}
      <TextField
        label={
          commonReasons.length > 0
            ? t('capture.exception.otherReason')
            : t('capture.exception.reason')
        }
        value={reason}
        error={isChecked && !trimmedReason && t('capture.exception.reasonRequired')}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={setReason}
      />
    </BottomSheet>
  );
};

export default OverrideSheet;
