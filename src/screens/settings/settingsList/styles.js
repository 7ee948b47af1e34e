import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    closing: { gap: theme.spacing(6), padding: theme.spacing(4) },
    about: { alignItems: 'center', gap: theme.spacing(2) },
    aboutText: { maxWidth: '100%', textAlign: 'center' },
  });
