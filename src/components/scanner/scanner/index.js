import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { parseTicket } from '../../../domain';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import CameraButton from '../../camera/cameraButton';
import CameraPane from '../../camera/cameraPane';
import { useCamera } from '../../camera/cameraPane/controller';
import Banner from '../../feedback/banner';
import AppText from '../../text/appText';
import Viewfinder from '../viewfinder';
import { useScanner } from './controller';
import createStyles from './styles';

const MAX_QUOTED_LENGTH = 40;
const MIN_COMPACT_HEIGHT = 132;
const COMPACT_HEIGHT_RATIO = 0.225;
const acceptAnyCode = () => true;

const CodeChoice = ({ codes, onChoose, onCancel }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const getLabel = (code) => {
    const ticket = parseTicket(code);
    return ticket ? t('capture.scanner.ticket', { unitId: ticket.unitId }) : code;
  };

  return (
    <ScrollView style={styles.choice} contentContainerStyle={styles.choiceContent}>
      <AppText role="heading" variant="heading" color="onCamera">
        {t('capture.scanner.chooseCode')}
      </AppText>
      <View style={styles.buttons}>
        {codes.map((code) => (
          <CameraButton
            key={code}
            isLabelVisible
            isOn
            label={getLabel(code)}
            onPress={() => onChoose(code)}
          />
        ))}
      </View>
      <CameraButton isLabelVisible label={t('capture.scanner.scanAgain')} onPress={onCancel} />
    </ScrollView>
  );
};

/**
 * Reads codes from live frames, a captured photo or a saved photo, and reports each normalized.
 * `isCompact` moves the photo buttons onto the camera, for a scanner that shares its screen.
 * @param {{ hint: string, onScan: (code: string) => void,
 *   isCodeAccepted?: (code: string) => boolean, isCompact?: boolean, isPaused?: boolean,
 *   controls?: import('react').ReactNode }} props
 */
const Scanner = ({
  hint,
  onScan,
  isCodeAccepted = acceptAnyCode,
  isCompact = false,
  isPaused = false,
  controls,
}) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const camera = useCamera();
  const scanner = useScanner({ onScan, isCodeAccepted, isPaused });
  const { choices, notice, isReadingPhoto } = scanner;

  const photoButtons = !camera.permission.isRefused && (
    <View style={isCompact ? styles.cornerButtons : [styles.buttons, styles.bottomButtons]}>
      <CameraButton
        icon={Camera}
        label={t('capture.scanner.fromCamera')}
        isLabelVisible={!isCompact}
        isDisabled={isReadingPhoto || !camera.isReady}
        onPress={() => scanner.scanPhoto(camera.takePhoto)}
      />
      <CameraButton
        icon={Images}
        label={t('capture.scanner.fromGallery')}
        isLabelVisible={!isCompact}
        isDisabled={isReadingPhoto}
        onPress={scanner.scanSavedPhoto}
      />
    </View>
  );

  return (
    <View style={!isCompact && styles.fill}>
      <View
        style={
          isCompact
            ? { height: Math.max(MIN_COMPACT_HEIGHT, height * COMPACT_HEIGHT_RATIO) }
            : styles.fill
        }
      >
        <CameraPane camera={camera} controls={controls} onCodes={scanner.handleFrame}>
          <Viewfinder hint={hint} />
        </CameraPane>
      </View>
      {notice && (
        <Banner
          isFullWidth
          tone="warning"
          message={t(`capture.scanner.${notice.code}`, {
            text: notice.text?.slice(0, MAX_QUOTED_LENGTH),
          })}
        />
      )}
      {photoButtons}
      {choices && (
        <CodeChoice codes={choices} onChoose={scanner.chooseCode} onCancel={scanner.cancelChoice} />
      )}
    </View>
  );
};

export default Scanner;
