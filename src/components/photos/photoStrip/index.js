import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import PhotoThumbnail from '../photoThumbnail';
import PhotoViewer from '../photoViewer';
import createStyles from './styles';

/**
 * Thumbnails of local or server photos, followed by `children`. A tap opens the viewer.
 * @param {{ photoIds: string[], size?: number, onRemove?: (photoId: string) => void,
 *   children?: import('react').ReactNode }} props
 */
const PhotoStrip = ({ photoIds, size = 56, onRemove, children }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);

  return (
    <View style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('capture.photos.label', { number: index + 1, total: photoIds.length })}
          onPress={() => setOpenIndex(index)}
        >
          <PhotoThumbnail photoId={photoId} size={size} />
        </Touchable>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onRemove={onRemove}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
};

export default PhotoStrip;
