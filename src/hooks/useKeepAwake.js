import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/services';

/** Keeps the display on while the screen has focus. Tabs stay mounted, so mounting cannot tell. */
export const useKeepAwake = () => {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
};
