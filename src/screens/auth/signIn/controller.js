import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectServerUrl, selectSessionEndReason, signIn } from '../../../redux';
import { useTranslation } from '../../../translations';

/** Holds the credentials, their validation and the result of signing in. */
export const useSignInController = () => {
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const endReason = useSelector(selectSessionEndReason);
  const hasServer = Boolean(useSelector(selectServerUrl));
  // A build without a default server asks for the address first.
  const [isChangingServer, setIsChangingServer] = useState(!hasServer);
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { run, isRunning, error } = useAsyncAction(() =>
    dispatch(signIn({ username: username.trim(), password })),
  );

  const hasUsername = username.trim() !== '';
  const hasPassword = password !== '';
  const isOffline = error?.code === 'offline';

  return {
    username,
    setUsername,
    usernameError: isSubmitted && !hasUsername ? t('auth.usernameRequired') : null,
    password,
    setPassword,
    passwordError: isSubmitted && !hasPassword ? t('auth.passwordRequired') : null,
    isSigningIn: isRunning,
    isOffline,
    errorMessage: error && (isOffline ? t('auth.offline') : translateError(error)),
    endReason,
    isChangingServer,
    setIsChangingServer,
    submitCredentials: () => {
      setIsSubmitted(true);
      if (!hasServer) setIsChangingServer(true);
      else if (hasUsername && hasPassword && !isRunning) run();
    },
  };
};
