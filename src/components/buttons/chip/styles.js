import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(1.5),
      maxWidth: '100%',
      minHeight: theme.sizes.touchTarget,
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(1),
      borderWidth: 1,
      borderColor: theme.colors.background,
      borderRadius: theme.sizes.touchTarget / 2,
      backgroundColor: theme.colors.background,
    },
    outlined: { borderColor: theme.colors.inputBorder },
    selected: { borderColor: theme.colors.text, backgroundColor: theme.colors.text },
    label: { flexShrink: 1 },
  });
