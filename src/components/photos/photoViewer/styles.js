import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    stage: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: theme.spacing(3) },
    image: { width: '100%', height: '100%' },
    message: { paddingHorizontal: theme.spacing(8), textAlign: 'center' },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: theme.spacing(3),
      padding: theme.spacing(4),
    },
  });
