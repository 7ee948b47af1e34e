import Calendar from 'lucide-react-native/icons/calendar';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { RefreshControl, ScrollView } from 'react-native';
import Chip from '../../../components/buttons/chip';
import EmptyState from '../../../components/feedback/emptyState';
import QueryFallback from '../../../components/feedback/queryFallback';
import StaleBanner from '../../../components/feedback/staleBanner';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import { usePullToRefresh } from '../../../hooks/useRefresh';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { ActivityChart, AnomalyChart, QuantityCharts, StatusChart } from './charts';
import { useDashboardController } from './controller';
import RangeSheet from './rangeSheet';
import createStyles from './styles';
import TransitSummary from './transitSummary';
import { useRangeText } from './useRangeText';

const Figures = ({
  controller: { query, dashboard, today, hasDestinations, setIsChoosingRange },
}) => {
  const styles = useStyles(createStyles);
  const { t, formatDateTime } = useTranslation();
  const formatRange = useRangeText(today);
  const refreshProps = usePullToRefresh(query.refetch);
  const { figures, fetchedAt, isCached } = dashboard;
  const isEmpty = Object.values(figures).every((rows) => rows.length === 0);

  return (
    <>
      <StaleBanner
        query={isCached ? { ...query, error: { code: 'offline' } } : query}
        message={t('dashboard.stamp', {
          range: formatRange(dashboard),
          time: formatDateTime(fetchedAt),
        })}
      />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {hasDestinations && !isCached && <TransitSummary />}
        {isEmpty ? (
          <EmptyState
            icon={ChartColumn}
            title={t('dashboard.emptyTitle')}
            message={formatRange(dashboard)}
            actionLabel={t('dashboard.emptyAction')}
            onAction={() => setIsChoosingRange(true)}
          />
        ) : (
          <>
            <StatusChart counts={figures.unitsByStatus} />
            <ActivityChart counts={figures.transactionsPerDay} range={dashboard} />
            <QuantityCharts totals={figures.quantityByLocation} />
            <AnomalyChart counts={figures.anomaliesByRule} />
          </>
        )}
      </ScrollView>
    </>
  );
};

/** The project's figures over a date range. */
const DashboardScreen = () => {
  const { t } = useTranslation();
  const controller = useDashboardController();
  const { query, dashboard, preset, range, today, isChoosingRange, setIsChoosingRange } =
    controller;
  const formatRange = useRangeText(today);
  const rangeLabel = preset ? t(`dashboard.presets.${preset}`) : formatRange(range);

  return (
    <Screen
      header={
        <Header
          isRightWrappable
          title={t('tabs.dashboard')}
          right={
            <Chip
              icon={Calendar}
              label={rangeLabel}
              aria-label={`${t('dashboard.range.title')}, ${rangeLabel}`}

              onPress={() => setIsChoosingRange(true)}
            />
          }
        />
      }
    >
      {dashboard ? (
        <Figures controller={controller} />
      ) : (
        <QueryFallback query={query} offlineMessage={t('dashboard.offline')} />
      )}
      {isChoosingRange && (
        <RangeSheet
          preset={preset}
          range={range}
          today={today}
          timeZone={controller.timeZone}
          onChoose={controller.chooseRange}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Screen>
  );
};

export default DashboardScreen;
