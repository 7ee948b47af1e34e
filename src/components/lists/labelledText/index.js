import { View } from 'react-native';
import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * A small label above `text`, or above other content.
 * @param {{ label: string, text?: string, children?: import('react').ReactNode }} props
 */
const LabelledText = ({ label, text, children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.block}>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
      {Boolean(text) && <AppText>{text}</AppText>}
      {children}
    </View>
  );
};

export default LabelledText;
