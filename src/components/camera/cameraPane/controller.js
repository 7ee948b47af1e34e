import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { usePermission } from '../../../hooks/usePermission';

/** Holds the state of one `CameraPane`, for the pane and for the controls around it. */
export const useCamera = () => {
  const permission = usePermission('camera');
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const viewRef = useRef(null);
  const [capabilities, setCapabilities] = useState(null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return {
    permission,
    isUnavailable,
    isReady: permission.isGranted && capabilities !== null && !isUnavailable,
    hasTorch: Boolean(capabilities?.hasTorch),
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera: () => setIsUnavailable(false),
    takePhoto: () => viewRef.current.takePhoto(),
    viewProps: {
      ref: viewRef,
      isActive: isForeground && isFocused,
      isTorchOn,
      onReady: setCapabilities,
      onUnavailable: () => setIsUnavailable(true),
    },
  };
};
