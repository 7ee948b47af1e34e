import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: theme.spacing(4),
    },
    cell: { maxWidth: '100%' },
  });
