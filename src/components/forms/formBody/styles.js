import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    body: { gap: theme.spacing(3), padding: theme.spacing(4), paddingTop: theme.spacing(3) },
    locked: { pointerEvents: 'none' },
    photos: { marginTop: theme.spacing(1) },
  });
