import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing(2) },
    input: { flex: 1 },
    newId: {
      justifyContent: 'center',
      minHeight: theme.sizes.touchTarget,
      paddingHorizontal: theme.spacing(3),
    },
    scan: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(2),
      minWidth: theme.sizes.control,
      height: theme.sizes.control,
      marginTop: theme.typography.caption.lineHeight / 2,
      paddingHorizontal: theme.spacing(3),
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.primary,
    },
  });
