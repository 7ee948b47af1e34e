import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../themes';
import { useToastAnchor } from '../../feedback/toast/useToastAnchor';
import createStyles from './styles';

/**
 * The frame of a screen: header, content, and an action bar that stays above the keyboard.
 * @param {{ header?: import('react').ReactNode, footer?: import('react').ReactNode,
 *   footerStyle?: object, isScrollable?: boolean, isPadded?: boolean,
 *   scrollRef?: import('react').Ref<ScrollView>, children: import('react').ReactNode }} props
 *   `isPadded` applies to scrollable content.
 */
const Screen = ({
  header,
  footer,
  footerStyle,
  isScrollable = false,
  isPadded = true,
  scrollRef,
  children,
}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const anchorToasts = useToastAnchor();

  return (
    <View style={[styles.screen, { paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.content, isPadded && styles.padded]}
            onLayout={anchorToasts}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill} onLayout={anchorToasts}>
            {children}
          </View>
        )}
        {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;
