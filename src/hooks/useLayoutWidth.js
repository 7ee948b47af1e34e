import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Returns the width of the view that takes `onLayout`. It is the window's until that view has one.
 * @returns {{ width: number, onLayout: (event: import('react-native').LayoutChangeEvent) => void }}
 */
export const useLayoutWidth = () => {
  const windowWidth = useWindowDimensions().width;
  const [layoutWidth, setLayoutWidth] = useState(0);
  return {
    width: layoutWidth || windowWidth,
    onLayout: ({ nativeEvent }) => setLayoutWidth(nativeEvent.layout.width),
  };
};
