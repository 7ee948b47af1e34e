import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    list: { flexShrink: 1, overflow: 'hidden' },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(3),
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(3),
      borderBottomWidth: 1,
      borderBottomColor: theme.colors.divider,
    },
    disc: {
      width: theme.spacing(11),
      height: theme.spacing(11),
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.surface,
    },
    lines: { flex: 1, gap: theme.spacing(2) },
    line: {
      width: '75%',
      height: theme.spacing(3),
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.surface,
    },
    shortLine: { width: '40%', backgroundColor: theme.colors.divider },
  });
