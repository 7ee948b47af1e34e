import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    rows: { gap: theme.spacing(2) },
  });
