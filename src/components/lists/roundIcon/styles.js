import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.pill },
  });
