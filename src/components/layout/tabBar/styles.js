import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: theme.colors.divider,
      backgroundColor: theme.colors.background,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: theme.spacing(0.5),
      paddingVertical: theme.spacing(1.5),
    },
    pill: {
      alignItems: 'center',
      justifyContent: 'center',
      width: theme.spacing(14),
      height: theme.spacing(7.5),
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.background,
    },
    selectedPill: { backgroundColor: theme.colors.header },
    badge: {
      position: 'absolute',
      top: -theme.spacing(1),
      // A longer count grows away from the icon.
      left: '60%',
      alignItems: 'center',
      minWidth: theme.spacing(4.5),
      paddingHorizontal: theme.spacing(1),
      paddingVertical: theme.spacing(0.25),
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.primary,
    },
    strong: { fontFamily: theme.fonts.bold },
  });
