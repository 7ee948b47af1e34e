import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(1),
      maxWidth: '100%',
      paddingHorizontal: theme.spacing(2),
      paddingVertical: theme.spacing(0.5),
      borderRadius: theme.radii.control,
    },
    label: { flexShrink: 1 },
  });
