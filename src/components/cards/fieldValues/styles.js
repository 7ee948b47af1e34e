import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    signature: {
      alignSelf: 'flex-end',
      width: theme.spacing(45),
      marginTop: theme.spacing(1),
      borderWidth: 1,
      borderColor: theme.colors.divider,
    },
  });
