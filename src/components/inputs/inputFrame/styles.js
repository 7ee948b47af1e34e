import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    outline: {
      position: 'absolute',
      right: 0,
      bottom: 0,
      left: 0,
      borderWidth: 1,
      borderColor: theme.colors.inputBorder,
      borderRadius: theme.radii.control,
    },
    emphasized: { borderWidth: 2 },
    label: {
      alignSelf: 'flex-start',
      marginHorizontal: theme.spacing(3),
      paddingHorizontal: theme.spacing(1),
      backgroundColor: theme.colors.background,
    },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: theme.sizes.control,
      marginTop: -theme.typography.caption.lineHeight / 2,
    },
    hint: { marginTop: theme.spacing(1) },
  });
