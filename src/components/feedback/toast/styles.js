import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    area: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
    margins: { alignSelf: 'stretch', paddingHorizontal: theme.spacing(4) },
    toast: {
      borderWidth: 1,
      borderRadius: theme.radii.card,
      boxShadow: `0 6px 16px -6px ${theme.colors.scrim}`,
    },
  });
