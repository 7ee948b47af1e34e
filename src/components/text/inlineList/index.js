import { View } from 'react-native';
import { useStyles } from '../../../themes';
import AppText from '../appText';
import createStyles from './styles';

/**
 * Short facts separated by dots. A line breaks between two facts, and inside one only if it must.
 * @param {{ parts: (string | false | null | undefined)[] }} props Empty parts are left out.
 */
const InlineList = ({ parts }) => {
  const styles = useStyles(createStyles);
  const texts = parts.filter(Boolean);
  return (
    <View style={styles.list}>
      {texts.map((text, index) => (
        <AppText key={text} variant="caption" color="mutedText" style={styles.part}>
          {index < texts.length - 1 ? `${text}\u00A0·` : text}
        </AppText>
      ))}
    </View>
  );
};

export default InlineList;
