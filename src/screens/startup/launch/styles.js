import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    splash: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: theme.colors.header,
    },
  });
