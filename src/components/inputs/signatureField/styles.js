import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    control: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'stretch',
      gap: theme.spacing(2),
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(2),
    },
    text: { flex: 1, fontSize: theme.typography.heading.fontSize },
    preview: { width: theme.spacing(25) },
    sheetContent: {
      flexShrink: 1,
      gap: theme.spacing(4),
      overflow: 'hidden',
      paddingHorizontal: theme.spacing(4),
    },
  });
