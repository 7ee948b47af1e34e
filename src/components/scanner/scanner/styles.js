import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: theme.spacing(2),
    },
    bottomButtons: { paddingHorizontal: theme.spacing(2), paddingVertical: theme.spacing(4) },
    cornerButtons: {
      position: 'absolute',
      top: theme.spacing(3),
      left: theme.spacing(3),
      gap: theme.spacing(2),
    },
    choice: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: theme.colors.camera,
    },
    choiceContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(3),
      padding: theme.spacing(3),
    },
  });
