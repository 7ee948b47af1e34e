import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    content: { gap: theme.spacing(3), padding: theme.spacing(4) },
    card: { padding: theme.spacing(3) },
    cardRow: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing(3) },
    link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing(3) },
    linkTexts: { flex: 1 },
    historyEntry: { gap: theme.spacing(1), marginBottom: theme.spacing(1.5) },
    historyComment: {
      padding: theme.spacing(3),
      borderRadius: theme.radii.control,
      backgroundColor: theme.colors.surface,
    },
  });
