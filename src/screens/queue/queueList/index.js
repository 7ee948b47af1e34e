import { FlashList } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Truck from 'lucide-react-native/icons/truck';
import { useCallback } from 'react';
import IconButton from '../../../components/buttons/iconButton';
import EmptyState from '../../../components/feedback/emptyState';
import Header from '../../../components/headers/header';
import SyncIndicator from '../../../components/headers/syncIndicator';
import SearchInput from '../../../components/inputs/searchInput';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import SectionBand from '../../../components/lists/sectionBand';
import { NO_SCROLL_ANCHORING } from '../../../constants/lists';
import { useTodayStart } from '../../../hooks/useTodayStart';
import { useTranslation } from '../../../translations';
import { useQueueController } from './controller';
import CountFilters from './countFilters';
import QueueRow from './queueRow';
import SyncPanel from './syncPanel';

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

const EmptyQueue = ({ controller: { unitIdQuery, isQueueEmpty, filter, ...actions } }) => {
  const { t } = useTranslation();
  if (unitIdQuery) {
    return (
      <EmptyState
        icon={Search}
        title={t('queue.noMatchTitle')}
        message={t('queue.noMatchMessage')}
        actionLabel={t('queue.searchProject')}
        onAction={actions.searchUnits}
      />
    );
  }
  if (isQueueEmpty) {
    return (
      <EmptyState
        icon={Truck}
        title={t('queue.emptyTitle')}
        message={t('queue.emptyMessage')}
        actionLabel={t('queue.emptyAction')}
        onAction={actions.openCapture}
      />
    );
  }
  return (
    <EmptyState
      icon={ListFilter}
      title={t(`queue.emptyFilter.${filter}`)}
      actionLabel={t('queue.showAll')}
      onAction={actions.clearFilter}
    />
  );
};

/** The transactions on this device, with their sync state. */
const QueueScreen = () => {
  const { t, formatDay } = useTranslation();
  const todayStart = useTodayStart();
  const controller = useQueueController();
  const { items, unitIdQuery, openItem } = controller;

  const renderItem = useCallback(
    ({ item }) => {
      if (item.type === 'row') return <QueueRow row={item.row} onPress={openItem} />;
      if (item.type === 'failedHeading') return <SectionBand title={t('queue.needsAttention')} />;
      return <SectionBand title={formatDay(item.dayStart, todayStart)} />;
    },
    [formatDay, openItem, t, todayStart],
  );

  return (
    <Screen
      header={
        <Header title={t('tabs.queue')} right={<SyncIndicator />}>
          <SearchInput
            autoCapitalize="characters"
            placeholder={t('queue.search')}
            value={controller.query}
            accessory={
              !controller.query && (
                <IconButton
                  icon={ScanLine}
                  label={t('queue.scan')}
                  color="primary"
                  onPress={controller.scanUnit}
                />
              )
            }
            onChangeText={controller.setQuery}
            onSubmitEditing={controller.searchUnits}
          />
          <CountFilters
            counts={controller.counts}
            filter={controller.filter}
            onToggle={controller.toggleFilter}
          />
        </Header>
      }
      footer={!controller.isQueueEmpty && !unitIdQuery && <SyncPanel />}
    >
      {items.length === 0 ? (
        <EmptyQueue controller={controller} />
      ) : (
        <FlashList
          // Another filter or search starts from the top of its results.
          key={`${controller.filter}/${unitIdQuery}`}
          data={items}
          getItemType={getItemType}
          keyExtractor={getItemKey}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          renderItem={renderItem}
          ListHeaderComponent={
            unitIdQuery ? (
              <ListRow
                hasChevron
                icon={Search}
                title={t('queue.searchProject')}
                subtitle={unitIdQuery}
                onPress={controller.searchUnits}
              />
            ) : null
          }
        />
      )}
    </Screen>
  );
};

export default QueueScreen;
