import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    pane: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.camera },
    controls: {
      position: 'absolute',
      top: theme.spacing(3),
      right: theme.spacing(3),
      gap: theme.spacing(2),
    },
    problem: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: theme.spacing(3),
      padding: theme.spacing(4),
    },
    problemText: { textAlign: 'center' },
  });
