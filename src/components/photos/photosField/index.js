import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_PHOTO_COUNT } from '../../../domain';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import FieldError from '../../inputs/fieldError';
import AppText from '../../text/appText';
import PhotoCamera from '../photoCamera';
import PhotoStrip from '../photoStrip';
import createStyles, { PHOTO_SIZE } from './styles';

/**
 * The photos of a form, with the control that takes another.
 * @param {{ photoIds: string[], minCount: number, error?: string, isDisabled: boolean,
 *   onAdd: (photo: object) => void, onRemove: (photoId: string) => void }} props
 */
const PhotosField = ({ photoIds, minCount, error, isDisabled, onAdd, onRemove }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const counts = { count: photoIds.length, min: minCount, max: MAX_PHOTO_COUNT };
  const Icon = isDisabled ? CameraOff : Camera;
  const color = error ? colors.danger : colors.primary;

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText>{t('capture.photos.title')}</AppText>
        <AppText variant="caption" color="mutedText">
          {minCount > 0
            ? t('capture.photos.countWithMinimum', counts)
            : t('capture.photos.count', counts)}
        </AppText>
      </View>
      <PhotoStrip photoIds={photoIds} size={PHOTO_SIZE} onRemove={onRemove}>
        {photoIds.length < MAX_PHOTO_COUNT && (
          <Touchable
            aria-label={t('capture.photos.add')}
            isDisabled={isDisabled}
            style={[styles.add, { borderColor: color }]}
            onPress={() => setIsCameraOpen(true)}
          >
            <Icon size={26} color={color} />
          </Touchable>
        )}
      </PhotoStrip>
      <FieldError message={error} />
      {isCameraOpen && (
        <PhotoCamera
          onPhoto={(photo) => {
            setIsCameraOpen(false);
            onAdd(photo);
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </View>
  );
};

export default PhotosField;
