import { StyleSheet } from 'react-native';

export const PHOTO_SIZE = 72;

export default (theme) =>
  StyleSheet.create({
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: theme.spacing(2),
      marginBottom: theme.spacing(2),
    },
    add: {
      alignItems: 'center',
      justifyContent: 'center',
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderRadius: theme.radii.control,
    },
  });
