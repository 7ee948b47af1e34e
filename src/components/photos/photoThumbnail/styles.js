import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.surface,
    },
    image: { width: '100%', height: '100%' },
  });
