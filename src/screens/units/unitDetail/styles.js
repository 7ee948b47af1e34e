import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    listHeader: { marginBottom: theme.spacing(4) },
    provenance: {
      gap: theme.spacing(3),
      paddingHorizontal: theme.spacing(4),
      paddingTop: theme.spacing(4),
    },
    balance: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingVertical: theme.spacing(3),
      backgroundColor: theme.colors.surface,
    },
    // The rows reach the card's edges, and the last row's divider covers the card's border.
    destinations: {
      marginHorizontal: -theme.spacing(4),
      marginTop: -theme.spacing(2),
      marginBottom: -theme.spacing(4) - 1,
      overflow: 'hidden',
      borderRadius: theme.radii.card,
    },

    step: { flexDirection: 'row', gap: theme.spacing(3), paddingHorizontal: theme.spacing(4) },
    rail: { alignItems: 'center' },
    disc: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: theme.spacing(6.5),
      height: theme.spacing(6.5),
      paddingHorizontal: theme.spacing(1),
      borderRadius: theme.radii.pill,
    },
    line: { flex: 1, width: 2, backgroundColor: theme.colors.divider },
    stepContent: { flex: 1, gap: theme.spacing(2), paddingBottom: theme.spacing(4) },
    summary: {
      flexDirection: 'row',
      gap: theme.spacing(1),
      minHeight: theme.sizes.touchTarget,
      paddingTop: theme.spacing(0.5),
    },
    summaryTexts: { flex: 1, gap: theme.spacing(0.5) },
    chevron: { marginTop: theme.spacing(0.5), marginRight: -theme.spacing(1) },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: theme.spacing(2),
    },
    title: { maxWidth: '100%' },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing(1) },
    quantities: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: theme.spacing(2),
      maxWidth: '100%',
      marginLeft: 'auto',
    },
    entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing(3) },
    entry: { maxWidth: '100%' },
    struck: { textDecorationLine: 'line-through' },
    signature: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: theme.spacing(3),
    },
    signatureDrawing: {
      width: theme.spacing(30),
      borderWidth: 1,
      borderColor: theme.colors.divider,
    },
    signatureText: { maxWidth: '100%' },
  });
