import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * The error under a field. Renders nothing without a message.
 * @param {{ message?: string | null }} props
 */
const FieldError = ({ message }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <CircleAlert size={16} color={colors.danger} style={styles.icon} />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

export default FieldError;
