import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: theme.sizes.touchTarget,
      paddingLeft: theme.spacing(3),
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.background,
    },
    outlined: { borderWidth: 1, borderColor: theme.colors.inputBorder },
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      padding: theme.spacing(2.5),
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: theme.colors.text,
      fontFamily: theme.fonts.regular,
      fontSize: theme.typography.body.fontSize,
    },
  });
