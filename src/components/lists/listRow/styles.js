import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(3),
      minHeight: theme.sizes.control,
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(3),
      borderBottomWidth: 1,
      borderBottomColor: theme.colors.divider,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: theme.spacing(2),
      rowGap: theme.spacing(1),
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: '52%', gap: theme.spacing(0.5) },
    trailing: {
      alignItems: 'flex-end',
      gap: theme.spacing(0.5),
      maxWidth: '100%',
      marginLeft: 'auto',
    },
  });
