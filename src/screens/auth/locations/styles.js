import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    banner: { margin: theme.spacing(4) },
    note: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(2),
      padding: theme.spacing(4),
    },
    noteText: { flex: 1 },
  });
