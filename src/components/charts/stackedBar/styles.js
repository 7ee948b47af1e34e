import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    chart: { gap: theme.spacing(3), minHeight: theme.sizes.touchTarget },
    bar: { overflow: 'hidden', borderRadius: theme.radii.pill },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: theme.spacing(4),
      rowGap: theme.spacing(1),
    },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(1.5),
      maxWidth: '100%',
    },
    entryText: { flexShrink: 1 },
    dot: { width: theme.spacing(2.5), height: theme.spacing(2.5), borderRadius: theme.radii.pill },
  });
