import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    content: { gap: theme.spacing(3), padding: theme.spacing(4) },
  });
