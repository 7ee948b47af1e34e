import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      gap: theme.spacing(2.5),
      minHeight: theme.sizes.touchTarget,
      padding: theme.spacing(3),
      borderRadius: theme.radii.control,
    },
    fullWidth: { paddingHorizontal: theme.spacing(4), borderRadius: 0 },
    icon: { marginTop: theme.spacing(0.25) },
    content: { flex: 1 },
    action: {
      alignSelf: 'flex-start',
      justifyContent: 'center',
      minHeight: theme.sizes.touchTarget,
      paddingVertical: theme.spacing(3),
      marginTop: -theme.spacing(1.5),
      marginBottom: -theme.spacing(3),
    },
    actionLabel: { textDecorationLine: 'underline' },
  });
