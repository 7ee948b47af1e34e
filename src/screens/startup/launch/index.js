import Download from 'lucide-react-native/icons/download';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Logo from '../../../components/brand/logo';
import EmptyState from '../../../components/feedback/emptyState';
import Screen from '../../../components/layout/screen';
import { launchApp } from '../../../redux';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

/**
 * Shown until the encrypted store is open, and if it cannot be opened.
 * @param {{ status: 'loading' | 'unreadable' | 'newerFormat' }} props
 */
const LaunchScreen = ({ status }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.splash}>
        <Logo size={96} />
      </View>
    );
  }
  return (
    <Screen>
      <EmptyState
        icon={status === 'unreadable' ? LockKeyhole : Download}
        tone="warning"
        title={t(`startup.${status}.title`)}
        message={t(`startup.${status}.message`)}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(launchApp())}
      />
    </Screen>
  );
};

export default LaunchScreen;
