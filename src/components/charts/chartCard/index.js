import { View } from 'react-native';
import { useStyles } from '../../../themes';
import Card from '../../cards/card';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * The frame of a chart. `summary` is its total, or the value that was tapped.
 * @param {{ title: string, summary?: string, children: import('react').ReactNode }} props
 */
const ChartCard = ({ title, summary, children }) => {
  const styles = useStyles(createStyles);
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        {Boolean(summary) && (
          <AppText variant="label" aria-live="polite" style={styles.text}>
            {summary}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
};

export default ChartCard;
