import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, View } from 'react-native';
import { usePhoto } from '../../../hooks/usePhoto';
import { useStyles, useTheme } from '../../../themes';
import createStyles from './styles';

/**
 * A square preview of a local or server photo. It is decorative: its control carries the label.
 * @param {{ photoId: string, size: number }} props
 */
const PhotoThumbnail = ({ photoId, size }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { uri, hasFailed } = usePhoto(photoId, { isThumbnail: true });

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri && <Image source={{ uri }} resizeMethod="resize" style={styles.image} />}
      {hasFailed && <ImageOff size={22} color={colors.mutedText} />}
    </View>
  );
};

export default PhotoThumbnail;
