import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    // No line height: iOS misplaces the text of a single-line input that has one.
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      paddingHorizontal: theme.spacing(4),
      paddingVertical: theme.spacing(3),
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: theme.colors.text,
      fontFamily: theme.fonts.regular,
      fontSize: theme.typography.heading.fontSize,
    },
    monospace: { fontFamily: theme.fonts.mono },
    multiline: {
      minHeight: theme.spacing(26),
      paddingTop: theme.spacing(4),
      textAlignVertical: 'top',
    },
    suffix: { marginRight: theme.spacing(4) },
    accessory: {
      alignItems: 'center',
      minWidth: theme.sizes.touchTarget,
      marginRight: theme.spacing(1),
    },
  });
