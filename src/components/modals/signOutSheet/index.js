import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectIsOnline, selectQueueCounts, selectSync, signOut, syncNow } from '../../../redux';
import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import Banner from '../../feedback/banner';
import TextField from '../../inputs/textField';
import AppText from '../../text/appText';
import BottomSheet from '../bottomSheet';

const normalizePhrase = (text) => text.replace(/\s+/g, '').toUpperCase();

/**
 * Confirms sign-out. With unsent transactions it offers a sync, and requires a typed phrase that
 * names their count. Mount it to show it.
 * @param {{ onClose: () => void }} props
 */
const SignOutSheet = ({ onClose }) => {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const { pending: pendingCount, unsent: count } = useSelector(selectQueueCounts);
  const { isSyncing, lastResult } = useSelector(selectSync);
  const isOnline = useSelector(selectIsOnline);
  const [typedPhrase, setTypedPhrase] = useState('');
  const { run, isRunning, error } = useAsyncAction(() =>
    dispatch(signOut({ discardCount: count })),
  );

  const phrase = t('settings.signOutPhrase', { count });
  const hasUnsent = count > 0;
  const syncErrorCode = isOnline ? lastResult?.errorCode : 'offline';

  return (
    <BottomSheet
      isVisible
      title={t('settings.signOutTitle')}
      onClose={onClose}
      footer={
        <Button
          label={hasUnsent ? t('settings.signOutDiscard') : t('settings.signOutConfirm')}
          variant={hasUnsent ? 'danger' : 'primary'}
          isDisabled={hasUnsent && normalizePhrase(typedPhrase) !== normalizePhrase(phrase)}
          isLoading={isRunning}
          onPress={run}
        />
      }
    >
      {error && <Banner tone="danger" message={translateError(error)} />}
      {hasUnsent ? (
        <>
          <Banner
            tone="warning"
            title={t('settings.signOutUnsent', { count })}
            message={t('settings.signOutUnsentMessage', { count })}
          />
          {pendingCount > 0 && isOnline && (
            <Button
              label={t('queue.syncNow')}
              isLoading={isSyncing}
              onPress={() => dispatch(syncNow())}
            />
          )}
          {pendingCount > 0 && !isSyncing && syncErrorCode && (
            <AppText color="mutedText">{translateError({ code: syncErrorCode })}</AppText>
          )}
          <TextField
            label={t('settings.signOutInstruction', { phrase })}
            value={typedPhrase}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={setTypedPhrase}
          />
        </>
      ) : (
        <AppText color="mutedText">{t('settings.signOutMessage')}</AppText>
      )}
    </BottomSheet>
  );
};

export default SignOutSheet;
