import { View } from 'react-native';
import { useStyles } from '../../../themes';
import AppText from '../appText';
import createStyles from './styles';

/**
 * Short facts separated by dots. A line breaks between two facts, and inside one only if it must.
 * Each fact follows its dot, and the dot that starts a line is clipped.
 * @param {{ parts: (string | false | null | undefined)[] }} props Empty parts are left out.
 */
const InlineList = ({ parts }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.clip}>
      <View style={styles.list}>
        {parts.filter(Boolean).map((text) => (
          <View key={text} style={styles.part}>
            <View style={styles.separator}>
              <View style={styles.dot} />
            </View>
            <AppText variant="caption" color="mutedText" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

export default InlineList;
