import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    band: {
      gap: theme.spacing(2),
      paddingHorizontal: theme.spacing(4),
      paddingBottom: theme.spacing(3),
      backgroundColor: theme.colors.header,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing(2) },
    leading: { marginLeft: -theme.spacing(3), marginRight: -theme.spacing(2) },
    titles: { flex: 1, justifyContent: 'center', minHeight: theme.sizes.touchTarget },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing(1) },
    title: { flexShrink: 1 },
  });
