import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(2),
      minWidth: theme.sizes.touchTarget,
      maxWidth: '100%',
      minHeight: theme.sizes.touchTarget,
      borderRadius: theme.sizes.touchTarget / 2,
      backgroundColor: theme.colors.cameraControl,
    },
    pill: { paddingHorizontal: theme.spacing(4), paddingVertical: theme.spacing(1) },
    on: { backgroundColor: theme.colors.accent },
    label: { flexShrink: 1 },
  });
