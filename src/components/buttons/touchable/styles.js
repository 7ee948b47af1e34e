import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    pressed: { opacity: theme.opacities.pressed },
    disabled: { opacity: theme.opacities.disabled },
  });
