import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    track: {
      height: theme.spacing(1.5),
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.divider,
    },
    fill: { height: '100%', borderRadius: theme.radii.pill, backgroundColor: theme.colors.primary },
  });
