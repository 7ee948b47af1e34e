import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    chart: { overflow: 'hidden' },
    targets: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
    target: { flex: 1 },
  });
