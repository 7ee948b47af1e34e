import { View } from 'react-native';
import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * The tinted heading of a list section.
 * @param {{ title: string, right?: import('react').ReactNode }} props
 */
const SectionBand = ({ title, right }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.band}>
      <AppText role="heading" variant="captionStrong" style={styles.title}>
        {title}
      </AppText>
      {right}
    </View>
  );
};

export default SectionBand;
