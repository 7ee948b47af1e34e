import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import createStyles from './styles';

// The header does not scroll, so its large text scales less to leave room for the content.
const MAX_FONT_SCALE = 1.3;

/**
 * The band at the top of a screen. `subtitle` is the small line above the title, and `children`
 * (search, chips) go below it. With `isRightWrappable`, `right` moves below a title that it would squeeze.
 * @param {{ title: string, subtitle?: string, isTitleUnitId?: boolean, onBack?: () => void,
 *   onClose?: () => void, onTitlePress?: () => void, titleActionLabel?: string,
 *   isRightWrappable?: boolean,
 *   right?: import('react').ReactNode, children?: import('react').ReactNode }} props
 */
const Header = ({
  title,
  subtitle,
  isTitleUnitId = false,
  isRightWrappable = false,
  onBack,
  onClose,
  onTitlePress,
  titleActionLabel,
  right,
  children,
}) => {
  const styles = useStyles(createStyles);
  const { colors, spacing } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const titlesStyle = [styles.titles, isRightWrappable ? styles.naturalWidth : styles.fill];
  const titles = (
    <>
      {Boolean(subtitle) && (
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
      <View style={styles.titleLine}>
        <AppText
          role="heading"
          variant={isTitleUnitId ? 'unitIdTitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {onTitlePress && <ChevronDown size={22} color={colors.text} />}
      </View>
    </>
  );

  return (
    <View style={[styles.band, { paddingTop: insets.top + spacing(2) }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            style={styles.leading}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton icon={X} label={t('common.close')} style={styles.leading} onPress={onClose} />
        )}
        <View style={[styles.content, isRightWrappable && styles.wrappingContent]}>
          {onTitlePress ? (
            <Touchable
              aria-label={[title, titleActionLabel].filter(Boolean).join(', ')}
              style={titlesStyle}
              onPress={onTitlePress}
            >
              {titles}
            </Touchable>
          ) : (
            <View style={titlesStyle}>{titles}</View>
          )}
          {right}
        </View>
      </View>
      {children}
    </View>
  );
};

export default Header;
