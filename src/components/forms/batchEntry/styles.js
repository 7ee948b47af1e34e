import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    typing: {
      gap: theme.spacing(2),
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(3),
    },
    inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing(2) },
    input: { flex: 1 },
    cameraButton: {
      width: theme.sizes.control,
      height: theme.sizes.control,
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.primary,
    },
  });
