import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    content: { flex: 1 },
    locked: { pointerEvents: 'none' },
    editValues: { maxWidth: '50%', marginRight: -theme.spacing(2), paddingVertical: 0 },
  });
