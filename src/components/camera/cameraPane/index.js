import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/services';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import AppText from '../../text/appText';
import CameraButton from '../cameraButton';
import createStyles from './styles';

const CameraProblem = ({ message, actionLabel, onAction }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.problem}>
      <CameraOff size={32} color={colors.onCamera} />
      <AppText color="onCamera" style={styles.problemText}>
        {message}
      </AppText>
      <CameraButton isLabelVisible label={actionLabel} onPress={onAction} />
    </ScrollView>
  );
};

/**
 * The live camera with its torch, or the reason why there is none. `children` overlay a working
 * camera, and `controls` go under the torch.
 * @param {{ camera: ReturnType<typeof import('./controller').useCamera>,
 *   onCodes?: (codes: string[]) => void, controls?: import('react').ReactNode,
 *   children?: import('react').ReactNode }} props
 */
const CameraPane = ({ camera, onCodes, controls, children }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const { permission, isUnavailable } = camera;

  return (
    <View style={styles.pane}>
      {permission.isRefused && (
        <CameraProblem
          message={t('capture.camera.denied')}
          actionLabel={t('common.openSettings')}
          onAction={permission.openSettings}
        />
      )}
      {permission.isGranted && isUnavailable && (
        <CameraProblem
          message={t('capture.camera.unavailable')}
          actionLabel={t('common.retry')}
          onAction={camera.restartCamera}
        />
      )}
      {permission.isGranted && !isUnavailable && (
        <>
          <CameraView {...camera.viewProps} style={StyleSheet.absoluteFill} onCodes={onCodes} />
          {children}
        </>
      )}
      <View style={styles.controls}>
        {camera.isReady && camera.hasTorch && (
          <CameraButton
            role="switch"
            aria-checked={camera.isTorchOn}
            icon={Flashlight}
            label={t('capture.camera.torch')}
            isOn={camera.isTorchOn}
            onPress={camera.toggleTorch}
          />
        )}
        {controls}
      </View>
    </View>
  );
};

export default CameraPane;
