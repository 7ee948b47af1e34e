import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(3),
      minHeight: theme.sizes.control,
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(2),
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.surface,
    },
    texts: { flex: 1 },
  });
