import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    field: { gap: theme.spacing(2) },
  });
