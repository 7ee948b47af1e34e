import { StyleSheet } from 'react-native';

export default (theme) =>
  StyleSheet.create({
    search: { paddingHorizontal: theme.spacing(4), paddingBottom: theme.spacing(2) },
    // A fixed height keeps the search box in place while the results change.
    searchableList: { height: theme.sizes.control * 9 },
    noMatch: { padding: theme.spacing(6), textAlign: 'center' },
  });
