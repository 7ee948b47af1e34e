import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import Logo from '../../../components/brand/logo';
import Strata from '../../../components/brand/strata';
import Button from '../../../components/buttons/button';
import IconButton from '../../../components/buttons/iconButton';
import Banner from '../../../components/feedback/banner';
import TextField from '../../../components/inputs/textField';
import Screen from '../../../components/layout/screen';
import AppText from '../../../components/text/appText';
import { useServices } from '../../../context/services';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { useSignInController } from './controller';
import ServerSheet from './serverSheet';
import createStyles from './styles';

/** Signs a user in, and says why the previous session ended. */
const SignInScreen = () => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const controller = useSignInController();
  const scrollView = useRef(null);
  const passwordInput = useRef(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const handleSubmit = () => {
    Keyboard.dismiss();
    controller.submitCredentials();
  };

  return (
    <Screen
      isScrollable
      isPadded={false}
      scrollRef={scrollView}
      footerStyle={styles.footer}
      footer={
        <>
          <Button
            label={t('auth.signIn')}
            isLoading={controller.isSigningIn}
            onPress={handleSubmit}
          />
          <View style={styles.version}>
            <AppText variant="caption" color="mutedText">
              {t('settings.versionNumber', { version: deviceInfo.appVersion })}
            </AppText>
            <Button
              label={t('auth.changeServer')}
              variant="text"
              isDisabled={controller.isSigningIn}
              onPress={() => controller.setIsChangingServer(true)}
            />
          </View>
        </>
      }
    >
      <Strata style={styles.strata} />
      <View style={styles.form}>
        <View style={styles.brand}>
          <Logo size={52} />
          <View style={styles.brandTexts}>
            <AppText role="heading" variant="brand" maxFontSizeMultiplier={1.3}>
              Lodeline
            </AppText>
            <AppText variant="caption" color="mutedText">
              {t('auth.tagline')}
            </AppText>
          </View>
        </View>
        {controller.endReason && (
          <Banner
            tone="warning"
            title={t(`auth.sessionEnded.${controller.endReason}.title`)}
            message={t(`auth.sessionEnded.${controller.endReason}.message`)}
          />
        )}
        <TextField
          label={t('auth.username')}
          placeholder={t('auth.usernamePlaceholder')}
          value={controller.username}
          error={controller.usernameError}
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          enterKeyHint="next"
          inputMode="email"
          submitBehavior="submit"
          onChangeText={controller.setUsername}
          onSubmitEditing={() => passwordInput.current.focus()}
        />
        <TextField
          ref={passwordInput}
          label={t('auth.password')}
          value={controller.password}
          error={controller.passwordError}
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          enterKeyHint="go"
          secureTextEntry={!isPasswordVisible}
          accessory={
            <IconButton
              icon={isPasswordVisible ? EyeOff : Eye}
              label={isPasswordVisible ? t('auth.hidePassword') : t('auth.showPassword')}
              color="mutedText"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
          onChangeText={controller.setPassword}
          onSubmitEditing={handleSubmit}
        />
        {controller.errorMessage && (
          <View onLayout={() => scrollView.current.scrollToEnd()}>
            <Banner
              tone="danger"
              icon={controller.isOffline ? WifiOff : undefined}
              message={controller.errorMessage}
            />
          </View>
        )}
      </View>
      {controller.isChangingServer && (
        <ServerSheet onClose={() => controller.setIsChangingServer(false)} />
      )}
    </Screen>
  );
};

export default SignInScreen;
