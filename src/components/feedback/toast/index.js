import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useStyles, useTheme } from '../../../themes';
import Banner from '../banner';
import createStyles from './styles';
import { ToastAnchorContext } from './useToastAnchor';

const VISIBILITY_MS = { info: 3000, neutral: 3000, success: 3000, warning: 6000, danger: 6000 };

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

/**
 * Displays the messages of `showToast` over `children`, at the bottom of the focused screen's
 * content. A toast thus covers neither the action bar, the tab bar nor the keyboard.
 * @param {{ children: import('react').ReactNode }} props
 */
const ToastHost = ({ children }) => {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const [contentBottom, setContentBottom] = useState('100%');
  return (
    <ToastAnchorContext value={setContentBottom}>
      {children}
      <View style={[styles.area, { height: contentBottom }]}>
        <Toast
          config={config}
          type="message"
          position="bottom"
          bottomOffset={spacing(3)}
          avoidKeyboard={false}
        />
      </View>
    </ToastAnchorContext>
  );
};

export default ToastHost;
