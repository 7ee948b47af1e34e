import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/buttons/button';
import Card from '../../../components/cards/card';
import BarList from '../../../components/charts/barList';
import ChartCard from '../../../components/charts/chartCard';
import { getSeriesColor } from '../../../components/charts/palette';
import Banner from '../../../components/feedback/banner';
import ListRow from '../../../components/lists/listRow';
import AppText from '../../../components/text/appText';
import { ROUTES } from '../../../constants/routes';
import { useLabels } from '../../../hooks/useLabels';
import { useGetUnitOriginsQuery } from '../../../redux/reviewApi';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

const INITIAL_DESTINATION_COUNT = 3;
const DESTINATION_PAGE_SIZE = 25;

const Origins = ({ origins, quantityUnit }) => {
  const { t, formatPercent, formatQuantity } = useTranslation();
  const { getLocationName } = useLabels();
  const bars = origins.map(({ locationId, quantity, percent }, index) => ({
    id: locationId ?? 'unknown',
    label: locationId ? getLocationName(locationId) : t('units.provenance.unknownOrigin'),
    // A share is a proportion of mixed material, so it is no more precise than a weighing.
    detail: formatQuantity(quantity.toFixed(2), quantityUnit),
    value: percent,
    valueText: formatPercent(percent),
    color: locationId ? getSeriesColor(index) : 'inputBorder',
  }));
  return (
    <ChartCard title={t('units.provenance.origins')}>
      <BarList bars={bars} maxValue={100} />
    </ChartCard>
  );
};

const Destinations = ({ destinations, quantityUnit }) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t, formatQuantity } = useTranslation();
  const { getLocationName, getStatusLabel } = useLabels();
  const [visibleCount, setVisibleCount] = useState(INITIAL_DESTINATION_COUNT);
  const hiddenCount = destinations.length - visibleCount;

  return (
    <ChartCard title={t('units.provenance.destinations')}>
      <View style={styles.destinations}>
        {destinations.slice(0, visibleCount).map(({ unitId, locationId, status, quantity }) => (
          <ListRow
            key={unitId}
            hasChevron
            isTitleUnitId
            title={unitId}
            subtitle={[locationId && getLocationName(locationId), getStatusLabel(status)]
              .filter(Boolean)
              .join(' · ')}
            trailing={<AppText variant="label">{formatQuantity(quantity, quantityUnit)}</AppText>}
            onPress={() => navigation.push(ROUTES.UNIT_DETAIL, { unitId })}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('units.provenance.showMore', {
              count: Math.min(hiddenCount, DESTINATION_PAGE_SIZE),
            })}
            onPress={() => setVisibleCount(visibleCount + DESTINATION_PAGE_SIZE)}
          />
        )}
      </View>
    </ChartCard>
  );
};

/**
 * A stockpile's balance, where a unit's material came from and where it went.
 * @param {{ unitId: string }} props
 */
const Provenance = ({ unitId }) => {
  const styles = useStyles(createStyles);
  const { t, formatQuantity } = useTranslation();
  const { project } = useLabels().configuration;
  const { currentData, error, refetch } = useGetUnitOriginsQuery({
    id: unitId,
    project: project.id,
  });

  if (error) {
    return (
      <Banner
        isFullWidth
        tone="warning"
        message={t('units.provenance.failed')}
        actionLabel={t('common.retry')}
        onAction={() => refetch()}
      />
    );
  }
  if (!currentData) return null;

  const { balance, quantityUnit, origins, destinations } = currentData;
  return (
    <View style={styles.provenance}>
      {typeof balance === 'number' && (
        <Card accessible style={styles.balance}>
          <AppText color="mutedText">{t('units.provenance.balance')}</AppText>
          <AppText variant="title">{formatQuantity(balance, quantityUnit)}</AppText>
        </Card>
      )}
      {origins.length > 0 && <Origins origins={origins} quantityUnit={quantityUnit} />}
      {destinations.length > 0 && (
        <Destinations destinations={destinations} quantityUnit={quantityUnit} />
      )}
    </View>
  );
};

export default Provenance;
