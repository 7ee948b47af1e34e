import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import SyncBadge from '../../../components/feedback/syncBadge';
import ListRow from '../../../components/lists/listRow';
import AppText from '../../../components/text/appText';
import { getTransactionIcon } from '../../../constants/icons';
import { useTranslation } from '../../../translations';
import { useRowConfiguration } from '../useRowConfiguration';

/**
 * One transaction of the queue. A failed one shows its cause in place of its type and time.
 * @param {{ row: object, onPress: (transactionId: string) => void }} props
 */
const QueueRow = ({ row, onPress }) => {
  const { t, translateError, formatQuantity, formatTime } = useTranslation();
  const { txType, unitType } = useRowConfiguration(row);
  const rowProps = {
    isTitleUnitId: row.unitId !== null,
    title: row.unitId ?? t('queue.unknownUnit'),
    onPress: () => onPress(row.id),
  };

  if (row.syncState === 'failed') {
    return (
      <ListRow
        {...rowProps}
        icon={CircleAlert}
        tone="danger"
        subtitle={translateError(row.syncError)}
        trailing={<SyncBadge syncState={row.syncState} syncError={row.syncError} />}
      />
    );
  }
  const details = [
    txType?.name,
    formatTime(row.capturedAt),
    row.warningCount > 0 && t('queue.warningCount', { count: row.warningCount }),
  ];
  return (
    <ListRow
      {...rowProps}
      icon={getTransactionIcon(txType)}
      tone={row.warningCount > 0 ? 'warning' : 'info'}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <>
          {row.quantity !== null && unitType && (
            <AppText variant="label">{formatQuantity(row.quantity, unitType.quantityUnit)}</AppText>
          )}
          <SyncBadge syncState={row.syncState} />
        </>
      }
    />
  );
};

export default memo(QueueRow);
