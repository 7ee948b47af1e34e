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
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: theme.spacing(2) },
    wrappingContent: { flexWrap: 'wrap' },
    fill: { flex: 1 },
    naturalWidth: { flexGrow: 1, maxWidth: '100%' },
    titles: { justifyContent: 'center', minHeight: theme.sizes.touchTarget },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing(1) },
    title: { flexShrink: 1 },
  });
