import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: theme.spacing(3), padding: theme.spacing(4) },

    presets: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing(2) },
    customRange: {
      gap: theme.spacing(2),
      paddingTop: theme.spacing(3),
      borderTopWidth: 1,
      borderTopColor: theme.colors.divider,
    },
    picker: { alignItems: 'center' },
  });
