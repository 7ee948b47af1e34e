import { Children } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../themes';
import createStyles from './styles';

/**
 * Buttons side by side, wrapped onto their own lines when the labels do not fit.
 * @param {{ weights?: number[], children: import('react').ReactNode }} props `weights` gives each
 *   child's share of the free width; the default is equal shares.
 */
const ButtonRow = ({ weights = [], children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={[styles.cell, { flexGrow: weights[index] ?? 1 }]}>{child}</View>,
      )}
    </View>
  );
};

export default ButtonRow;
