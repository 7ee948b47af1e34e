import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(1),
      paddingHorizontal: theme.spacing(2.5),
      paddingVertical: theme.spacing(1.5),
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.background,
    },
  });
