import { useState } from 'react';
import BarList from '../../../components/charts/barList';
import ChartCard from '../../../components/charts/chartCard';
import ColumnChart from '../../../components/charts/columnChart';
import { getSeriesColor } from '../../../components/charts/palette';
import StackedBar from '../../../components/charts/stackedBar';
import AppText from '../../../components/text/appText';
import { bucketDayCounts, findById } from '../../../domain';
import { useAnomalyText } from '../../../hooks/useAnomalyText';
import { useLabels } from '../../../hooks/useLabels';
import { useTranslation } from '../../../translations';

/** @typedef {import('../../../api/schema').components['schemas']['Dashboard']} Figures */

const QUANTITY_UNITS = ['t', 'm3'];

const sumValues = (items) => items.reduce((sum, { value }) => sum + value, 0);

const NoData = ({ message }) => <AppText color="mutedText">{message}</AppText>;

/**
 * The units last recorded in the range, by current status, in the configured order of statuses.
 * @param {{ counts: Figures['unitsByStatus'] }} props
 */
export const StatusChart = ({ counts }) => {
  const { t, formatNumber } = useTranslation();
  const { configuration, getStatusLabel } = useLabels();
  const statusOrder = [
    ...(configuration.statuses ?? []).map(({ key }) => key),
    ...configuration.txTypes.map(({ nextStatus }) => nextStatus),
  ];
  const segments = counts
    .map(({ status, unitCount }) => ({
      id: status,
      label: getStatusLabel(status),
      value: unitCount,
    }))
    .sort((a, b) => statusOrder.indexOf(a.id) - statusOrder.indexOf(b.id));

  return (
    <ChartCard title={t('dashboard.status.title')} summary={formatNumber(sumValues(segments))}>
      {segments.length > 0 ? (
        <StackedBar segments={segments} />
      ) : (
        <NoData message={t('dashboard.status.empty')} />
      )}
    </ChartCard>
  );
};

/**
 * The transactions of each day, or of each month in a long range.
 * @param {{ counts: Figures['transactionsPerDay'], range: import('../../../domain').DateRange }} props
 */
export const ActivityChart = ({ counts, range }) => {
  const { t, formatDate, formatMonth, formatNumber } = useTranslation();
  const [selectedId, setSelectedId] = useState(null);
  const { period, buckets } = bucketDayCounts(counts, range);
  const columns = buckets.map(({ key, start, count }) => {
    const label = period === 'day' ? formatDate(start) : formatMonth(start);
    const description = t('dashboard.activity.value', { label, value: formatNumber(count) });
    return { id: key, label, description, value: count };
  });
  const selectedColumn = findById(columns, selectedId);
  const title = t(`dashboard.activity.${period}`);

  return (
    <ChartCard
      title={title}
      summary={selectedColumn?.description ?? formatNumber(sumValues(columns))}
    >
      <ColumnChart
        label={title}
        columns={columns}
        selectedId={selectedColumn?.id ?? null}
        onSelect={setSelectedId}
      />
    </ChartCard>
  );
};

/**
 * One bar for each location and transaction type, and one card for mass and one for volume. There
 * is no total, since the types of one load would count it several times.
 * @param {{ totals: Figures['quantityByLocation'] }} props
 */
export const QuantityCharts = ({ totals }) => {
  const { t, formatQuantity } = useTranslation();
  const { configuration, getLocationName, getTxTypeName } = useLabels();
  if (totals.length === 0) {
    return (
      <ChartCard title={t('dashboard.quantity.t')}>
        <NoData message={t('dashboard.quantity.empty')} />
      </ChartCard>
    );
  }

  const getIndex = (items, id) => items.findIndex((item) => item.id === id);
  const getLocationIndex = ({ locationId }) => getIndex(configuration.locations, locationId);
  const getTypeIndex = ({ txTypeId }) => getIndex(configuration.txTypes, txTypeId);
  const sortedTotals = [...totals].sort(
    (a, b) => getLocationIndex(a) - getLocationIndex(b) || getTypeIndex(a) - getTypeIndex(b),
  );
  const txTypeIds = [...new Set(sortedTotals.map(({ txTypeId }) => txTypeId))];

  return QUANTITY_UNITS.map((unit) => {
    const bars = sortedTotals
      .filter(({ quantityUnit }) => quantityUnit === unit)
      .map(({ locationId, txTypeId, quantity }) => ({
        id: `${locationId} ${txTypeId}`,
        label: getLocationName(locationId),
        detail: getTxTypeName(txTypeId),
        value: quantity,
        valueText: formatQuantity(quantity, unit),
        color: getSeriesColor(txTypeIds.indexOf(txTypeId)),
      }));
    return (
      bars.length > 0 && (
        <ChartCard key={unit} title={t(`dashboard.quantity.${unit}`)}>
          <BarList bars={bars} />
        </ChartCard>
      )
    );
  });
};

/**
 * The anomalies of each rule and system check. Rules of one kind are told apart by their message.
 * @param {{ counts: Figures['anomaliesByRule'] }} props
 */
export const AnomalyChart = ({ counts }) => {
  const { t, formatNumber } = useTranslation();
  const { rules } = useLabels().configuration;
  const { getKindName } = useAnomalyText();
  const bars = counts.map(({ ruleId, kind, anomalyCount }) => ({
    id: `${ruleId} ${kind}`,
    label: getKindName(kind),
    detail:
      counts.filter((count) => count.kind === kind).length > 1
        ? findById(rules, ruleId)?.message
        : undefined,
    value: anomalyCount,
    valueText: formatNumber(anomalyCount),
    color: 'accent',
  }));

  return (
    <ChartCard title={t('dashboard.anomalies.title')} summary={formatNumber(sumValues(bars))}>
      {bars.length > 0 ? (
        <BarList bars={bars} />
      ) : (
        <NoData message={t('dashboard.anomalies.empty')} />
      )}
    </ChartCard>
  );
};
