import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing(2) },
  });
