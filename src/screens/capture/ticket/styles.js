import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    // The padding is the code's quiet zone, which must stay light in dark mode.
    paper: {
      alignSelf: 'center',
      padding: theme.spacing(6),
      borderWidth: 1,
      borderColor: theme.colors.divider,
      borderRadius: theme.radii.card,
      backgroundColor: theme.colors.paper,
    },
    details: { gap: theme.spacing(2) },
    instructions: { textAlign: 'center' },
  });
