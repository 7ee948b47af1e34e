import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles, useTheme } from '../../../themes';
import Banner from '../banner';
import createStyles from './styles';

const VISIBILITY_MS = { info: 3000, neutral: 3000, success: 3000, warning: 6000, danger: 6000 };
// Clears the tab bar and the tallest action bar, so that a toast never covers Save.
const BOTTOM_OFFSET = 184;

const ToastBody = ({ tone, title, message }) => {
  const styles = useStyles(createStyles);
  const { color } = useTheme().tones[tone];
  return (
    <View style={styles.margins}>
      <Banner
        tone={tone}
        title={title}
        message={message}
        style={[styles.toast, { borderColor: color }]}
      />
    </View>
  );
};

// The library keeps the last toast mounted off screen, where a screen reader would still find it.
const renderToast = ({ isVisible, props }) => isVisible && <ToastBody {...props} />;
const config = { message: renderToast };

/**
 * Shows a message for a few seconds, replacing the current one.
 * @param {{ tone: import('../../../themes').Tone, title: string, message?: string }} toast
 */
export const showToast = ({ tone, title, message }) => {
  Toast.show({ visibilityTime: VISIBILITY_MS[tone], props: { tone, title, message } });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
};

/** Displays the messages of `showToast`. Render it once, after the navigator. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

export default ToastHost;
