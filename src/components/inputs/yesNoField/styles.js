import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: theme.spacing(2),
      paddingTop: theme.spacing(2),
    },
    label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
    answers: { flexDirection: 'row', gap: theme.spacing(3) },
  });
