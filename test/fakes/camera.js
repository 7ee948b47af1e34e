import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { createObservable } from './observable';

const FRAMES_PER_SCAN = 5;
const EMPTY_FRAMES_PER_SCAN = 20;

/**
 * Creates a camera that draws nothing. `camera.picture` is what the next photo shows.
 * @param {(picture: import('./images').Picture) => Promise<{ uri: string }>} savePicture
 */
export const createFakeCamera = (savePicture) => {
  const frames = createObservable([]);
  const camera = {
    isAvailable: true,
    isTorchOn: false,
    picture: { width: 4000, height: 3000, codes: [] },
    /** Delivers one frame that contains the given barcodes. */
    emitFrame: frames.set,
    /**
     * Holds barcodes in view for several frames, then takes them away.
     * @param {...string} codes
     */
    scanCodes: (...codes) => {
      Array.from({ length: FRAMES_PER_SCAN }).forEach(() => frames.set(codes));
      Array.from({ length: EMPTY_FRAMES_PER_SCAN }).forEach(() => frames.set([]));
    },
  };

  const CameraView = ({ isActive, isTorchOn, onCodes, onReady, onUnavailable, ref }) => {
    const handleFrame = useEffectEvent((codes) => isActive && onCodes?.(codes));
    const handleStart = useEffectEvent(() =>
      camera.isAvailable ? onReady({ hasTorch: true }) : onUnavailable(),
    );

    useImperativeHandle(ref, () => ({ takePhoto: () => savePicture(camera.picture) }));
    useEffect(() => {
      handleStart();
      return frames.subscribe((codes) => handleFrame(codes));
    }, []);
    useEffect(() => {
      camera.isTorchOn = isTorchOn;
    }, [isTorchOn]);

    return null;
  };

  return { camera, CameraView };
};
