import { View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import createStyles from './styles';

const MAX_BADGE_COUNT = 99;

const useNoBadgeCount = () => 0;

const TabButton = ({ label, icon: Icon, useBadgeCount = useNoBadgeCount, isSelected, onPress }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const badgeCount = useBadgeCount();
  const color = isSelected ? 'text' : 'mutedText';

  // Five labels share the width, so they keep their size, as in the system's tab bars.
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon size={22} color={colors[color]} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="small"
              color="onPrimary"
              maxFontSizeMultiplier={1}
              numberOfLines={1}
              style={styles.strong}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="small"
        color={color}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        style={isSelected && styles.strong}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

/**
 * The bottom tab bar. Each screen's options give its `icon` and, optionally, `useBadgeCount`.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          label={t(`tabs.${name}`)}
          icon={descriptors[key].options.icon}
          useBadgeCount={descriptors[key].options.useBadgeCount}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
};

export default TabBar;
