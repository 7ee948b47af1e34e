import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    overlay: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(3),
      padding: theme.spacing(3),
      pointerEvents: 'none',
    },
    marks: { flexShrink: 1, width: '56%', aspectRatio: 208 / 114 },
    hint: {
      overflow: 'hidden',
      paddingHorizontal: theme.spacing(3),
      paddingVertical: theme.spacing(0.5),
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.camera,
      textAlign: 'center',
    },
  });
