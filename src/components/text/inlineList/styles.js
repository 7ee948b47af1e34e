import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing(1) },
    part: { maxWidth: '100%' },
  });
