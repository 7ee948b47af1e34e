import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/buttons/button';
import TextField from '../../../components/inputs/textField';
import BottomSheet from '../../../components/modals/bottomSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectServerUrl, setServerUrl } from '../../../redux';
import { useTranslation } from '../../../translations';

/**
 * Edits the server's address. Mount it to show it.
 * @param {{ onClose: () => void }} props
 */
const ServerSheet = ({ onClose }) => {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const [address, setAddress] = useState(useSelector(selectServerUrl));
  const { run, isRunning, error } = useAsyncAction(async () => {
    await dispatch(setServerUrl(address));
    onClose();
  });

  return (
    <BottomSheet
      isVisible
      title={t('auth.changeServer')}
      footer={<Button label={t('common.save')} isLoading={isRunning} onPress={run} />}
      onClose={onClose}
    >
      <TextField
        label={t('auth.serverAddress')}
        hint={t('auth.serverAddressHint')}
        placeholder="https://"
        value={address}
        error={error && translateError(error)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        inputMode="url"
        onChangeText={setAddress}
        onSubmitEditing={run}
      />
    </BottomSheet>
  );
};

export default ServerSheet;
