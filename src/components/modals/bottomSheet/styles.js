import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    overlay: { flex: 1, backgroundColor: theme.colors.scrim },
    backdrop: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      borderTopWidth: 1,
      borderColor: theme.colors.divider,
      borderTopLeftRadius: theme.radii.sheet,
      borderTopRightRadius: theme.radii.sheet,
      backgroundColor: theme.colors.background,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: theme.spacing(4),
      paddingRight: theme.spacing(1),
      paddingTop: theme.spacing(2),
    },
    title: { flex: 1, paddingVertical: theme.spacing(2) },
    content: {
      gap: theme.spacing(3),
      paddingHorizontal: theme.spacing(4),
      paddingBottom: theme.spacing(2),
    },
    footer: {
      gap: theme.spacing(2),
      paddingHorizontal: theme.spacing(4),
      paddingTop: theme.spacing(3),
    },
  });
