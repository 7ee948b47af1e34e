import { View } from 'react-native';
import { isBlankInput } from '../../../domain';
import { useStyles } from '../../../themes';
import DetailRow from '../../lists/detailRow';
import SignatureDrawing from '../../signature/signatureDrawing';
import createStyles from './styles';
import { useValueText } from './valueText';

/**
 * The answered fields of a transaction, read-only, as siblings in their parent's column.
 * @param {{ txType: object, values: Record<string, unknown>, quantityUnit?: string }} props
 */
const FieldValues = ({ txType, values, quantityUnit }) => {
  const styles = useStyles(createStyles);
  const formatValue = useValueText(txType, quantityUnit);

  return txType.fields
    .filter(({ key }) => !isBlankInput(values[key]))
    .map((field) =>
      field.kind === 'signature' ? (
        <View key={field.key}>
          <DetailRow label={field.label} value={formatValue(field, values)} />
          <SignatureDrawing signature={values[field.key]} style={styles.signature} />
        </View>
      ) : (
        <DetailRow key={field.key} label={field.label} value={formatValue(field, values)} />
      ),
    );
};

export default FieldValues;
