import X from 'lucide-react-native/icons/x';
import { Modal, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * A full-screen dark backdrop for the camera and for photos. It is visible while mounted.
 * @param {{ title: string, onClose: () => void, children: import('react').ReactNode }} props
 */
const DarkModal = ({ title, onClose, children }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.titleRow}>
          <IconButton icon={X} label={t('common.close')} color="onCamera" onPress={onClose} />
          <AppText role="heading" variant="heading" color="onCamera" style={styles.title}>
            {title}
          </AppText>
        </View>
        {children}
      </View>
    </Modal>
  );
};

export default DarkModal;
