import { View } from 'react-native';
import { isBlankInput } from '../../../domain';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import DetailRow from '../../lists/detailRow';
import SignatureDrawing from '../../signature/signatureDrawing';
import createStyles from './styles';

/**
 * The answered fields of a transaction, read-only, as siblings in their parent's column.
 * @param {{ txType: object, values: Record<string, unknown>, quantityUnit?: string }} props
 */
const FieldValues = ({ txType, values, quantityUnit }) => {
  const styles = useStyles(createStyles);
  const { t, formatNumber, formatQuantity } = useTranslation();
  const quantityKeys = [txType.quantityField, ...(txType.deductionFields ?? [])];

  const formatValue = ({ key, kind }) => {
    const value = values[key];
    if (kind === 'bool') return value ? t('common.yes') : t('common.no');
    if (kind !== 'number') return value;
    return quantityUnit && quantityKeys.includes(key)
      ? formatQuantity(value, quantityUnit)
      : formatNumber(value);
  };

  return txType.fields
    .filter(({ key }) => !isBlankInput(values[key]))
    .map((field) =>
      field.kind === 'signature' ? (
        <View key={field.key}>
          <DetailRow label={field.label} value={values[field.key].signerName} />
          <SignatureDrawing signature={values[field.key]} style={styles.signature} />
        </View>
      ) : (
        <DetailRow key={field.key} label={field.label} value={formatValue(field)} />
      ),
    );
};

export default FieldValues;
