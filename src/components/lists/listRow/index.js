import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import RoundIcon from '../roundIcon';
import createStyles from './styles';

/**
 * A list row: round icon, title, subtitle, and right-aligned `trailing` content, which moves below
 * the text when both do not fit. `detail` goes between the title and the subtitle.
 * @param {{ title: string, subtitle?: string, icon?: import('react').ElementType,
 *   tone?: import('../../../themes').Tone, isTitleUnitId?: boolean, hasChevron?: boolean,
 *   detail?: import('react').ReactNode, trailing?: import('react').ReactNode,
 *   onPress?: () => void }} props
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  isTitleUnitId = false,
  hasChevron = false,
  detail,
  trailing,
  ...containerProps
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon && <RoundIcon icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant={isTitleUnitId ? 'unitId' : 'label'}>{title}</AppText>
          {detail}
          {Boolean(subtitle) && (
            <AppText variant="caption" color="mutedText">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {hasChevron && <ChevronRight size={20} color={colors.mutedText} />}
    </Container>
  );
};

export default ListRow;
