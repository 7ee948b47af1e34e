import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * A modal panel at the bottom of the screen. The close button, the backdrop and Android's back
 * button call `onClose`. Content that is a list of its own sets `isScrollable` to false.
 * @param {{ isVisible: boolean, title: string, onClose: () => void, isScrollable?: boolean,
 *   footer?: import('react').ReactNode, children?: import('react').ReactNode }} props
 */
const BottomSheet = ({ isVisible, title, onClose, isScrollable = true, footer, children }) => {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[styles.backdrop, { minHeight: insets.top + spacing(6) }]}
          onPress={onClose}
        />
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing(3) }]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default BottomSheet;
