import { StyleSheet } from 'react-native';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../domain';

export default (theme) =>
  StyleSheet.create({
    paper: {
      width: '100%',
      aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.paper,
      pointerEvents: 'none',
    },
  });
