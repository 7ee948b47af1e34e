import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    block: { gap: theme.spacing(0.5) },
  });
