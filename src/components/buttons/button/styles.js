import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(2),
      minHeight: theme.sizes.control,
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(2),
      borderRadius: theme.radii.control,
    },
    primary: {
      borderWidth: 1.5,
      borderColor: theme.colors.primary,
      backgroundColor: theme.colors.primary,
    },
    secondary: { borderWidth: 1.5, borderColor: theme.colors.primary },
    danger: { borderWidth: 1.5, borderColor: theme.colors.danger },
    text: { minHeight: theme.sizes.touchTarget, paddingHorizontal: theme.spacing(2) },
    label: { flexShrink: 1, textAlign: 'center' },
  });
