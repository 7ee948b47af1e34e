import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    shutter: {
      alignSelf: 'center',
      width: theme.spacing(20),
      height: theme.spacing(20),
      margin: theme.spacing(5),
      padding: theme.spacing(1),
      borderWidth: 4,
      borderColor: theme.colors.onCamera,
      borderRadius: theme.radii.pill,
    },
    shutterCenter: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.onCamera,
    },
  });
