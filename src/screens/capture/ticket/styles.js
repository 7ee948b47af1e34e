import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    // A scanner needs a light ground, in dark mode too.
    paper: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: theme.spacing(78),
      aspectRatio: 1,
      padding: theme.spacing(1),
      borderWidth: 1,
      borderColor: theme.colors.divider,
      borderRadius: theme.radii.card,
      backgroundColor: theme.colors.paper,
    },
    details: { gap: theme.spacing(2) },
    instructions: { textAlign: 'center' },
  });
