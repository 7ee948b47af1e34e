import { View } from 'react-native';
import { computeQuantity, findById } from '../../../domain';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import DetailRow from '../../lists/detailRow';
import FieldValues from '../fieldValues';
import createStyles from './styles';

/**
 * What was entered for a transaction: its fields, net quantity, destination, stockpile and
 * override reason.
 * @param {{ configuration: object, transaction: object }} props `configuration` is the version
 *   that the transaction was captured under.
 */
const TransactionValues = ({ configuration, transaction }) => {
  const styles = useStyles(createStyles);
  const { t, formatQuantity } = useTranslation();
  const { values, stockpileUnitId, overrideReason } = transaction;
  const txType = findById(configuration.txTypes, transaction.txTypeId);
  const quantityUnit = findById(configuration.unitTypes, transaction.unitTypeId)?.quantityUnit;
  const destination = findById(configuration.locations, transaction.destinationLocationId);
  const netQuantity = txType?.deductionFields?.length > 0 ? computeQuantity(txType, values) : null;

  return (
    <View style={styles.rows}>
      {txType && <FieldValues txType={txType} values={values} quantityUnit={quantityUnit} />}
      {netQuantity !== null && quantityUnit && (
        <DetailRow label={t('transaction.net')} value={formatQuantity(netQuantity, quantityUnit)} />
      )}
      {destination && <DetailRow label={t('transaction.destination')} value={destination.name} />}
      {Boolean(stockpileUnitId) && (
        <DetailRow label={t('transaction.stockpile')} value={stockpileUnitId} />
      )}
      {Boolean(overrideReason) && (
        <DetailRow label={t('transaction.overrideReason')} value={overrideReason} />
      )}
    </View>
  );
};

export default TransactionValues;
