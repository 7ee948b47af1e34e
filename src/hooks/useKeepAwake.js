import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../context/services';

// The next screen gains focus before the previous one loses it, so the requests are counted.
let referenceCount = 0;

/** Keeps the display on while the screen has focus. Tabs stay mounted, so mounting cannot tell. */
export const useKeepAwake = () => {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      referenceCount += 1;
      keepAwake.activate();
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) keepAwake.deactivate();
      };
    }, [keepAwake]),
  );
};
