import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    fields: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing(3) },
    cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  });
