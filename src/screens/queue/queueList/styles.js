import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    counts: { flexDirection: 'row', gap: theme.spacing(2) },
    count: {
      flex: 1,
      paddingLeft: theme.spacing(3),
      paddingVertical: theme.spacing(1.5),
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.background,
    },
    selectedCount: { backgroundColor: theme.colors.text },
    syncStatus: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: theme.spacing(4),
    },
    syncText: { maxWidth: '100%' },
  });
