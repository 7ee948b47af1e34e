import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    display: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(2),
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(3),
    },
    value: { flex: 1, fontSize: theme.typography.heading.fontSize },
    fill: { flex: 1 },
    invisible: { flex: 1, opacity: 0 },
  });
