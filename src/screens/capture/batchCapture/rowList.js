import { FlashList } from '@shopify/flash-list';
import Layers from 'lucide-react-native/icons/layers';
import EmptyState from '../../../components/feedback/emptyState';
import BatchRow from '../../../components/forms/batchRow';
import { describeBreaches } from '../../../components/forms/breachText';
import { useErrorText } from '../../../components/inputs/fieldsForm/errorText';
import { NO_SCROLL_ANCHORING } from '../../../constants/lists';
import { useTranslation } from '../../../translations';

/**
 * The units of a batch with their rule results, newest first.
 * @param {{ results: ReturnType<typeof import('./rowResults').checkRows>, txType: object,
 *   onEdit: (unitId: string) => void, onRemove: (unitId: string) => void }} props
 */
const RowList = ({ results, txType, onEdit, onRemove }) => {
  const { t, formatQuantity } = useTranslation();
  const getErrorText = useErrorText();
  if (results.length === 0) {
    return (
      <EmptyState icon={Layers} title={t('batch.emptyTitle')} message={t('batch.emptyMessage')} />
    );
  }

  const getMessage = ({ status, error, blocks, warnings }) => {
    if (status === 'checking') return t('batch.checking');
    if (status === 'ready') return t('batch.ready');
    return getErrorText(error) ?? describeBreaches(status === 'blocked' ? blocks : warnings, t);
  };

  const renderRow = ({ item: result }) => {
    const { row, quantity, unitType, unitTypeOptions } = result;
    const hasOwnQuantity = row.quantityInput.trim() !== '' && quantity !== null && unitType;
    return (
      <BatchRow
        unitId={row.unitId}
        status={result.status}
        message={getMessage(result)}
        ownQuantity={hasOwnQuantity ? formatQuantity(quantity, unitType.quantityUnit) : undefined}
        onEdit={txType.quantityField || unitTypeOptions.length > 1 ? onEdit : undefined}
        onRemove={onRemove}
      />
    );
  };

  return (
    <FlashList
      data={[...results].reverse()}
      keyExtractor={({ row }) => row.unitId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      renderItem={renderRow}
    />
  );
};

export default RowList;
