import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readPhoto, selectIsOnline } from '../redux';

/**
 * Loads a photo from the phone or the server. A failed load is retried on reconnection.
 * @param {string} id
 * @param {{ isThumbnail: boolean }} options
 * @returns {{ uri: string | null, hasFailed: boolean, reload: () => void }}
 */
export const usePhoto = (id, { isThumbnail }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(null);
  const uri = result?.id === id ? result.uri : null;
  const hasFailed = result?.id === id && !uri && result.isOnline === isOnline;

  useEffect(() => {
    if (uri || hasFailed) return undefined;
    let isCurrent = true;
    dispatch(readPhoto({ id, isThumbnail }))
      .catch(() => null)
      .then((loadedUri) => isCurrent && setResult({ id, uri: loadedUri, isOnline }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, isThumbnail, isOnline, uri, hasFailed]);

  return { uri, hasFailed, reload: () => setResult(null) };
};
