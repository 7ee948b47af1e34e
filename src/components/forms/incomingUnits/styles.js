import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    section: { gap: theme.spacing(2) },
    list: { marginHorizontal: -theme.spacing(4) },
    listContent: { gap: theme.spacing(2), paddingHorizontal: theme.spacing(4) },
    card: {
      maxWidth: theme.spacing(68),
      paddingHorizontal: theme.spacing(3),
      paddingVertical: theme.spacing(2),
      borderRadius: theme.radii.card,
      backgroundColor: theme.colors.surface,
    },
  });
