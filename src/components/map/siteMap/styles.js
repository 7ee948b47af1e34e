import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    map: { overflow: 'hidden', backgroundColor: theme.colors.surface },
  });
