import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

// In unscaled points: the header with its chips, two inputs and the footer.
const MIN_VISIBLE_HEIGHT = 440;

/**
 * Tells whether the keyboard leaves so little height that a form should hide secondary controls.
 * @returns {boolean}
 */
export const useIsViewportShort = () => {
  const { height, fontScale } = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setKeyboardHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardHeight > 0 && (height - keyboardHeight) / fontScale < MIN_VISIBLE_HEIGHT;
};
