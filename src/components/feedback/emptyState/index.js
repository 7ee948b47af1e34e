import { ScrollView, useWindowDimensions } from 'react-native';
import { useStyles } from '../../../themes';
import Button from '../../buttons/button';
import RoundIcon from '../../lists/roundIcon';
import AppText from '../../text/appText';
import createStyles from './styles';

// Below this height, the large icon would push the action out of view.
const SHORT_WINDOW_HEIGHT = 700;

/**
 * Fills the space of absent content with the reason and the next action.
 * @param {{ icon: import('react').ElementType, tone?: import('../../../themes').Tone,
 *   title: string, message?: string, actionLabel?: string, isActionLoading?: boolean,
 *   onAction?: () => void }} props
 */
const EmptyState = ({ icon, tone, title, message, actionLabel, isActionLoading, onAction }) => {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <RoundIcon icon={icon} tone={tone} size={height < SHORT_WINDOW_HEIGHT ? 56 : 104} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="mutedText" style={styles.message}>
          {message}
        </AppText>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          isLoading={isActionLoading}
          style={styles.action}
          onPress={onAction}
        />
      )}
    </ScrollView>
  );
};

export default EmptyState;
