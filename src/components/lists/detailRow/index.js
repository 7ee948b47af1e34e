import { View } from 'react-native';
import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * A label with its value, which moves to its own line when both do not fit.
 * @param {{ label: string, value?: string, children?: import('react').ReactNode }} props
 */
const DetailRow = ({ label, value, children }) => {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.row}>
      <AppText color="mutedText" style={styles.cell}>
        {label}
      </AppText>
      {children ?? (
        <AppText variant="label" style={styles.cell}>
          {value}
        </AppText>
      )}
    </View>
  );
};

export default DetailRow;
