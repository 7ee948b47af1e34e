import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

/**
 * Calls `refetch` each time the user returns to the screen, which keeps it current when the live
 * connection is down.
 * @param {() => unknown} refetch
 */
export const useRefetchOnReturn = (refetch) => {
  const refetchRef = useRef(refetch);
  const hasLeftRef = useRef(false);
  useEffect(() => {
    refetchRef.current = refetch;
  });
  useFocusEffect(
    useCallback(() => {
      if (hasLeftRef.current) refetchRef.current();
      return () => {
        hasLeftRef.current = true;
      };
    }, []),
  );
};

/**
 * Returns a list's pull-to-refresh props. Its spinner shows for the gesture only, not for a refetch
 * that a live update starts.
 * @param {() => Promise<unknown>} refetch Never rejects.
 * @returns {{ refreshing: boolean, onRefresh: () => Promise<void> }}
 */
export const usePullToRefresh = (refetch) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  };
  return { refreshing, onRefresh };
};
