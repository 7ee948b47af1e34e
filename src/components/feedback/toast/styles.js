import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    margins: { alignSelf: 'stretch', paddingHorizontal: theme.spacing(4) },
    toast: {
      borderWidth: 1,
      borderRadius: theme.radii.card,
      boxShadow: `0 6px 16px -6px ${theme.colors.scrim}`,
    },
  });
