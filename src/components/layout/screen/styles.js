import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    fill: { flex: 1 },
    content: { flexGrow: 1 },
    padded: { gap: theme.spacing(3), padding: theme.spacing(4) },
    footer: {
      gap: theme.spacing(2),
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(3),
      borderTopWidth: 1,
      borderTopColor: theme.colors.divider,
    },
  });
