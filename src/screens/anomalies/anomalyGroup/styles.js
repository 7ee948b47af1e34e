import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    form: { gap: theme.spacing(3), padding: theme.spacing(4) },
  });
