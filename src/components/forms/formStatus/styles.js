import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: theme.spacing(2),
    },
    position: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: theme.spacing(1.5),
    },
    positionText: { flexShrink: 1 },
  });
