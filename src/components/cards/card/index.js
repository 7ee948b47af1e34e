import { View } from 'react-native';
import { useStyles } from '../../../themes';
import createStyles from './styles';

/**
 * An outlined group of content.
 * @param {import('react-native').ViewProps} props
 */
const Card = ({ style, ...viewProps }) => {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
};

export default Card;
