import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    card: {
      gap: theme.spacing(2),
      padding: theme.spacing(4),
      borderWidth: 1,
      borderColor: theme.colors.divider,
      borderRadius: theme.radii.card,
    },
  });
