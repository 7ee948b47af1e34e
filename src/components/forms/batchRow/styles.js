import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    content: { flex: 1 },
    remove: {
      justifyContent: 'center',
      paddingRight: theme.spacing(1),
      borderBottomWidth: 1,
      borderBottomColor: theme.colors.divider,
    },
  });
