import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: { gap: theme.spacing(1), marginBottom: theme.spacing(0.5) },
    texts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      columnGap: theme.spacing(3),
    },
    label: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
    value: { marginLeft: 'auto' },
  });
