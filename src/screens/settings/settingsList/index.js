import Image from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';
import Logo from '../../../components/brand/logo';
import Button from '../../../components/buttons/button';
import Header from '../../../components/headers/header';
import SyncIndicator from '../../../components/headers/syncIndicator';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import SectionBand from '../../../components/lists/sectionBand';
import OptionSheet from '../../../components/modals/optionSheet';
import SignOutSheet from '../../../components/modals/signOutSheet';
import AppText from '../../../components/text/appText';
import { ROUTES } from '../../../constants/routes';
import { useServices } from '../../../context/services';
import { selectLocation, selectProject, selectServerUrl, selectUser } from '../../../redux';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { useConfigurationRefresh } from '../useConfigurationRefresh';
import { useSettingsController } from './controller';
import createStyles from './styles';

/**
 * The account, the project, the preferences of this device, and sign-out.
 * @param {import('@react-navigation/bottom-tabs').BottomTabScreenProps<object>} props
 */
const SettingsScreen = ({ navigation }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const user = useSelector(selectUser);
  const project = useSelector(selectProject);
  const location = useSelector(selectLocation);
  const serverUrl = useSelector(selectServerUrl);
  const controller = useSettingsController();
  const refresh = useConfigurationRefresh();

  return (
    <Screen
      isScrollable
      isPadded={false}
      header={<Header title={t('tabs.settings')} right={<SyncIndicator />} />}
    >
      <ListRow
        icon={UserRound}
        title={user.displayName}
        subtitle={`${t(`roles.${user.role}`)} · ${user.username}`}
      />
      <SectionBand title={t('settings.projectSection')} />
      <ListRow
        hasChevron
        icon={MapPin}
        title={location.name}
        subtitle={project.name}
        onPress={() => navigation.navigate(ROUTES.LOCATIONS)}
      />
      <ListRow
        icon={RefreshCw}
        title={t('settings.refresh')}
        subtitle={t('settings.configurationVersion', { version: project.configVersion })}
        trailing={
          refresh.isRunning && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )
        }
        disabled={refresh.isRunning}
        onPress={refresh.run}
      />
      <SectionBand title={t('settings.deviceSection')} />
      <ListRow hasChevron icon={Image} {...controller.photoQuality.rowProps} />
      <ListRow hasChevron icon={Languages} {...controller.language.rowProps} />
      <View style={styles.closing}>
        <Button
          label={t('settings.signOut')}
          variant="secondary"
          icon={LogOut}
          onPress={controller.startSignOut}
        />
        <View style={styles.about}>
          <Logo size={32} />
          <AppText variant="caption" color="mutedText" style={styles.aboutText}>
            {`${t('settings.versionNumber', { version: deviceInfo.appVersion })}\n${serverUrl}`}
          </AppText>
        </View>
      </View>
      <OptionSheet {...controller.photoQuality.sheetProps} />
      <OptionSheet {...controller.language.sheetProps} />
      {controller.isSigningOut && <SignOutSheet onClose={controller.closeSheet} />}
    </Screen>
  );
};

export default SettingsScreen;
