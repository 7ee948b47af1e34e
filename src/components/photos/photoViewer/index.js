import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import { usePhoto } from '../../../hooks/usePhoto';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import CameraButton from '../../camera/cameraButton';
import DarkModal from '../../modals/darkModal';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * Shows photos full screen, one at a time. It is visible while mounted.
 * @param {{ photoIds: string[], initialIndex: number, onClose: () => void,
 *   onRemove?: (photoId: string) => void }} props
 */
const PhotoViewer = ({ photoIds, initialIndex, onClose, onRemove }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const { uri, hasFailed, reload } = usePhoto(photoIds[index], { isThumbnail: false });
  const title = t('capture.photos.label', { number: index + 1, total: photoIds.length });
  const hasSeveral = photoIds.length > 1;

  return (
    <DarkModal title={title} onClose={onClose}>
      <View style={styles.stage}>
        {uri && <Image alt={title} source={{ uri }} resizeMode="contain" style={styles.image} />}
        {!uri && !hasFailed && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={colors.onCamera}
          />
        )}
        {hasFailed && (
          <>
            <ImageOff size={32} color={colors.onCamera} />
            <AppText color="onCamera" style={styles.message}>
              {t('capture.photos.unavailable')}
            </AppText>
            <CameraButton isLabelVisible label={t('common.retry')} onPress={reload} />
          </>
        )}
      </View>
      <View style={styles.buttons}>
        {hasSeveral && (
          <CameraButton
            icon={ChevronLeft}
            label={t('capture.photos.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
        )}
        {onRemove && (
          <CameraButton
            isLabelVisible
            icon={Trash}
            label={t('capture.photos.remove')}
            onPress={() => {
              onClose();
              onRemove(photoIds[index]);
            }}
          />
        )}
        {hasSeveral && (
          <CameraButton
            icon={ChevronRight}
            label={t('capture.photos.next')}
            isDisabled={index === photoIds.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </View>
    </DarkModal>
  );
};

export default PhotoViewer;
