import { Pressable } from 'react-native';
import { useStyles } from '../../../themes';
import createStyles from './styles';

/**
 * The base of every control: a button that dims while pressed or disabled.
 * @param {{ isDisabled?: boolean } & import('react-native').PressableProps} props
 */
const Touchable = ({ isDisabled = false, style, ...pressableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
};

export default Touchable;
