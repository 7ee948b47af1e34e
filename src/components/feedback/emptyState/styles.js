import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(2),
      padding: theme.spacing(6),
    },
    title: { marginTop: theme.spacing(3), textAlign: 'center' },
    message: { textAlign: 'center' },
    action: { maxWidth: '100%', marginTop: theme.spacing(3), paddingHorizontal: theme.spacing(6) },
  });
