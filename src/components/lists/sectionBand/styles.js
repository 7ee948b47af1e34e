import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    band: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(2),
      paddingHorizontal: theme.spacing(4),
      backgroundColor: theme.colors.surface,
    },
    title: { flex: 1, paddingVertical: theme.spacing(2) },
  });
