import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { addPhoto } from '../../../redux';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import CameraPane from '../../camera/cameraPane';
import { useCamera } from '../../camera/cameraPane/controller';
import Banner from '../../feedback/banner';
import DarkModal from '../../modals/darkModal';
import createStyles from './styles';

/**
 * A full-screen camera that takes one photo and stores it encrypted. It is visible while mounted.
 * @param {{ onPhoto: (photo: import('../../../domain/form').Photo) => void,
 *   onClose: () => void }} props
 */
const PhotoCamera = ({ onPhoto, onClose }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const camera = useCamera();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const takePhoto = async () => {
    setIsBusy(true);
    try {
      const { uri } = await camera.takePhoto();
      onPhoto(await dispatch(addPhoto({ uri })));
    } catch (error) {
      setErrorMessage(
        error.code === 'storageFailed' ? t('capture.storageFailed') : t('capture.photos.failed'),
      );
      setIsBusy(false);
    }
  };

  // Closing during storage would let the photo arrive on a later form.
  const closeCamera = () => !isBusy && onClose();

  return (
    <DarkModal title={t('capture.photos.add')} onClose={closeCamera}>
      <CameraPane camera={camera} />
      {errorMessage && <Banner isFullWidth tone="danger" message={errorMessage} />}
      <Touchable
        aria-label={t('capture.photos.take')}
        isDisabled={isBusy || !camera.isReady}
        style={styles.shutter}
        onPress={takePhoto}
      >
        <View style={styles.shutterCenter}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.ink} />}
        </View>
      </Touchable>
    </DarkModal>
  );
};

export default PhotoCamera;
