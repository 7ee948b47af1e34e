import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    clip: { overflow: 'hidden' },
    list: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -theme.spacing(3) },
    part: { flexDirection: 'row', maxWidth: '100%' },
    separator: { alignItems: 'center', justifyContent: 'center', width: theme.spacing(3) },
    dot: {
      width: theme.spacing(0.5),
      height: theme.spacing(0.5),
      borderRadius: theme.radii.pill,
      backgroundColor: theme.colors.mutedText,
    },
    text: { flexShrink: 1 },
  });
