import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: theme.spacing(1.5), marginTop: theme.spacing(1) },
    icon: { marginTop: theme.spacing(0.5) },
    message: { flex: 1 },
  });
