import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';

/** Receives the y coordinate above which toasts appear. */
export const ToastAnchorContext = createContext(() => {});

/**
 * Anchors toasts to the bottom of a screen's content while that screen is focused.
 * @returns {(event: import('react-native').LayoutChangeEvent) => void} The content's `onLayout`.
 */
export const useToastAnchor = () => {
  const setContentBottom = useContext(ToastAnchorContext);
  // The launch and crash screens are outside the navigator.
  const navigation = useContext(NavigationContext);
  const contentBottom = useRef(0);

  const updateAnchor = useCallback(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused && contentBottom.current > 0) setContentBottom(contentBottom.current);
  }, [navigation, setContentBottom]);
  useEffect(() => navigation?.addListener('focus', updateAnchor), [navigation, updateAnchor]);

  return ({ nativeEvent: { layout } }) => {
    contentBottom.current = layout.y + layout.height;
    updateAnchor();
  };
};
