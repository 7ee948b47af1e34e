import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    unit: { gap: theme.spacing(3) },
  });
