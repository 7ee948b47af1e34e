import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: theme.spacing(3),
    },
    text: { maxWidth: '100%' },
  });
