import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing(2) },
    cell: { maxWidth: '100%' },
  });
