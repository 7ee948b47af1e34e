import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import Banner from '../../../components/feedback/banner';
import SkeletonList from '../../../components/feedback/skeletonList';
import FailureBanner from '../../../components/feedback/failureBanner';
import SyncBadge from '../../../components/feedback/syncBadge';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import ConfirmSheet from '../../../components/modals/confirmSheet';
import { canEditQueueItem } from '../../../domain';
import { selectProject, selectQueueRow } from '../../../redux';
import { useTranslation } from '../../../translations';
import { useRowConfiguration } from '../useRowConfiguration';
import { useQueueItemController } from './controller';
import ItemDetails from './itemDetails';

const FailedItemActions = ({ row, controller }) => {
  const { t } = useTranslation();
  const isEditable = canEditQueueItem(row);
  return (
    <>
      {isEditable && (
        <Button label={t('queue.item.edit')} icon={Pencil} onPress={controller.openEditor} />
      )}
      <ButtonRow>
        <Button
          label={t('common.delete')}
          variant="danger"
          icon={Trash}
          isLoading={controller.deletion.isRunning}
          onPress={() => controller.setIsConfirmingDelete(true)}
        />
        <Button
          label={t('common.retry')}
          variant={isEditable ? 'secondary' : 'primary'}
          isLoading={controller.retry.isRunning}
          onPress={controller.retry.run}
        />
      </ButtonRow>
    </>
  );
};

const QueueItem = ({ row, onBack }) => {
  const { t, translateError } = useTranslation();
  const controller = useQueueItemController(row);
  const { configuration, txType } = useRowConfiguration(row);
  const project = useSelector(selectProject);
  const { item, error } = controller;
  const isFailed = row.syncState === 'failed';

  return (
    <Screen
      isScrollable
      header={
        <Header
          subtitle={txType?.name}
          title={row.unitId ?? t('queue.unknownUnit')}
          isTitleUnitId={row.unitId !== null}
          isRightWrappable
          right={<SyncBadge syncState={row.syncState} syncError={row.syncError} />}
          onBack={onBack}
        />
      }
      footer={isFailed && <FailedItemActions row={row} controller={controller} />}
    >
      {isFailed && <FailureBanner syncError={row.syncError} />}
      {row.syncState === 'pending' && <Banner message={t('queue.item.pending')} />}
      {error && error.code !== row.syncError?.code && (
        <Banner
          tone="danger"
          message={translateError(error)}
          actionLabel={t('common.retry')}
          onAction={controller.loadItem}
        />
      )}
      {row.capturedAt !== null && (
        <ItemDetails row={row} item={item} configuration={configuration} />
      )}
      {!item && !error && <SkeletonList rowCount={3} />}
      {txType?.offersTicket && !isFailed && (
        <Button
          label={t('queue.item.showTicket')}
          variant="secondary"
          icon={QrCode}
          onPress={controller.openTicket}
        />
      )}
      {row.projectId === project.id && (
        <Button
          label={t('queue.item.showUnit')}
          variant="secondary"
          icon={Route}
          onPress={controller.openUnit}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={controller.isConfirmingDelete}
        title={t('queue.item.deleteTitle')}
        message={t('queue.item.deleteMessage')}
        confirmLabel={t('queue.item.deleteConfirm')}
        onConfirm={controller.deletion.run}
        onClose={() => controller.setIsConfirmingDelete(false)}
      />
    </Screen>
  );
};

/**
 * One transaction of the queue. The screen closes when the item is deleted or replaced by an edit.
 * @param {import('@react-navigation/stack').StackScreenProps<object>} props
 */
const QueueItemScreen = ({ navigation, route }) => {
  const row = useSelector((state) => selectQueueRow(state, route.params.transactionId));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!row && isFocused) navigation.goBack();
  }, [row, isFocused, navigation]);

  return row ? <QueueItem row={row} onBack={navigation.goBack} /> : null;
};

export default QueueItemScreen;
