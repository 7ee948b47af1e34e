import { ScrollView } from 'react-native';
import { useStyles } from '../../../themes';
import createStyles from './styles';

/**
 * A row of chips that scrolls sideways, across its parent's margins.
 * @param {import('react-native').ScrollViewProps} props
 */
const ChipRow = (props) => {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

export default ChipRow;
