import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import { useScannerOutput } from './barcodes';

const PHOTO_OPTIONS = {
  targetResolution: CommonResolutions.QHD_4_3,
  // iOS defaults to HEIC.
  containerFormat: 'jpeg',
};

/**
 * The preview of the back camera, with live barcode scanning and photo capture.
 * @param {import('../context/services').CameraViewProps} props
 */
const CameraView = ({ isActive, isTorchOn, onCodes, onReady, onUnavailable, ref, style }) => {
  const cameraRef = useRef(null);
  const [runningController, setRunningController] = useState(null);
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  const scannerOutput = useScannerOutput(onCodes);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return { uri: `file://${filePath}` };
      },
    }),
    [photoOutput],
  );

  // Android rejects a torch command that a later command or a stop supersedes. The `torchMode`
  // prop would report that through `onError`, as if the camera had failed.
  useEffect(() => {
    if (!runningController?.device.hasTorch) return;
    runningController.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
  }, [runningController, isTorchOn]);

  const handleStarted = () => {
    const controller = cameraRef.current?.controller;
    if (!controller) return;
    setRunningController(controller);
    onReady({ hasTorch: controller.device.hasTorch });
  };

  return (
    <Camera
      ref={cameraRef}
      style={style}
      // Without a back camera the session fails to configure, which reaches `onError`.
      device="back"
      isActive={isActive}
      outputs={onCodes ? [photoOutput, scannerOutput] : [photoOutput]}
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setRunningController(null)}
      onError={() => onUnavailable()}
    />
  );
};

export default CameraView;
