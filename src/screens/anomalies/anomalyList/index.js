import ListFilter from 'lucide-react-native/icons/list-filter';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import EmptyState from '../../../components/feedback/emptyState';
import QueryFallback from '../../../components/feedback/queryFallback';
import StaleBanner from '../../../components/feedback/staleBanner';
import Header from '../../../components/headers/header';
import SyncIndicator from '../../../components/headers/syncIndicator';
import Screen from '../../../components/layout/screen';
import PagedList from '../../../components/lists/pagedList';
import SectionBand from '../../../components/lists/sectionBand';
import { useTodayStart } from '../../../hooks/useTodayStart';
import { useTranslation } from '../../../translations';
import AnomalyRow from '../anomalyRow';
import { useAnomalyListController } from './controller';
import FilterChips from './filterChips';

const DayBand = ({ dayStart }) => {
  const { formatDay } = useTranslation();
  return <SectionBand title={formatDay(dayStart, useTodayStart())} />;
};

const getItemType = ({ anomaly }) => (anomaly ? 'anomaly' : 'day');

const renderItem = ({ item: { anomaly, dayStart } }) =>
  anomaly ? (
    <AnomalyRow anomaly={anomaly} isGroup={anomaly.groupCount > 1} />
  ) : (
    <DayBand dayStart={dayStart} />
  );

const EmptyList = ({ controller: { hasDefaultFilters, hasFilters, clearFilters } }) => {
  const { t } = useTranslation();
  const isAllClear = hasDefaultFilters || !hasFilters;
  return (
    <EmptyState
      icon={isAllClear ? ShieldCheck : ListFilter}
      tone={isAllClear ? 'success' : 'info'}
      title={t(isAllClear ? 'anomalies.empty.title' : 'anomalies.empty.filteredTitle')}
      message={isAllClear ? t('anomalies.empty.message') : undefined}
      actionLabel={t('anomalies.empty.showAll')}
      onAction={hasFilters ? clearFilters : undefined}
    />
  );
};

/** The anomalies at the supervisor's locations, newest first. */
const AnomalyListScreen = () => {
  const { t } = useTranslation();
  const controller = useAnomalyListController();
  const { query, items, filters } = controller;

  return (
    <Screen
      header={
        <Header title={t('tabs.anomalies')} right={<SyncIndicator />}>
          <FilterChips filters={filters} onChange={controller.setFilter} />
        </Header>
      }
    >
      {query.currentData ? (
        <>
          <StaleBanner query={query} />
          {items.length === 0 ? (
            <EmptyList controller={controller} />
          ) : (
            <PagedList
              key={JSON.stringify(filters)}
              query={query}
              data={items}
              getItemType={getItemType}
              renderItem={renderItem}
            />
          )}
        </>
      ) : (
        <QueryFallback query={query} offlineMessage={t('anomalies.offline')} />
      )}
    </Screen>
  );
};

export default AnomalyListScreen;
