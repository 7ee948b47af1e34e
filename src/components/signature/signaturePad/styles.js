import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    pad: {
      borderWidth: 1,
      borderColor: theme.colors.inputBorder,
      borderRadius: theme.radii.control,
    },
    hint: { marginTop: theme.spacing(1) },
  });
