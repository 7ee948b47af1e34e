import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, marginHorizontal: -theme.spacing(4) },
    content: { gap: theme.spacing(2), paddingHorizontal: theme.spacing(4) },
  });
