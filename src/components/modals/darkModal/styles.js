import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: theme.colors.camera },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(1),
      padding: theme.spacing(2),
    },
    title: { flex: 1 },
  });
