import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    // The picture gives up its height first, when the keyboard opens or the phone is small.
    strata: { flexGrow: 1, minHeight: theme.spacing(24), maxHeight: theme.spacing(56) },
    form: {
      gap: theme.spacing(3),
      paddingHorizontal: theme.spacing(6),
      paddingVertical: theme.spacing(3),
    },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing(3),
      marginBottom: theme.spacing(3),
    },
    brandTexts: { flex: 1 },
    footer: { paddingHorizontal: theme.spacing(6), paddingBottom: 0, borderTopWidth: 0 },
    version: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: theme.spacing(1),
    },
  });
