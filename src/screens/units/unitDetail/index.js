import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import EmptyState from '../../../components/feedback/emptyState';
import ErrorState from '../../../components/feedback/errorState';
import SkeletonList from '../../../components/feedback/skeletonList';
import StaleBanner from '../../../components/feedback/staleBanner';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import { NO_SCROLL_ANCHORING } from '../../../constants/lists';
import { useLabels } from '../../../hooks/useLabels';
import { usePullToRefresh } from '../../../hooks/useRefresh';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import UnitBadge from '../unitBadge';
import ChainMap from './chainMap';
import { useUnitDetailController } from './controller';
import Provenance from './provenance';
import StepRow from './stepRow';
import StepSheet from './stepSheet';
import createStyles from './styles';

const getStepId = (step) => step.id;

const EmptyChain = ({ controller: { query, unit, isOffline, isNotFound } }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('units.detail.noLocalTitle')}
        message={t('units.detail.noLocal')}
      />
    );
  }
  if (!isNotFound) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  // A unit's status is visible across its project, but its chain only where it has been.
  return (
    <EmptyState
      icon={unit ? Lock : SearchX}
      title={t(unit ? 'units.detail.elsewhereTitle' : 'units.search.noMatchTitle')}
      message={t(unit ? 'units.detail.elsewhere' : 'units.detail.notFound')}
      actionLabel={t('units.detail.goBack')}
      onAction={navigation.goBack}
    />
  );
};

const Chain = ({ controller: { unitId, query, steps, hasServerChain, setOpenStepId } }) => {
  const styles = useStyles(createStyles);
  const refreshProps = usePullToRefresh(query.refetch);
  const hasProvenance =
    hasServerChain && steps.some(({ transaction }) => transaction.stockpileUnitId);
  return (
    <FlashList
      data={steps}
      keyExtractor={getStepId}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      renderItem={({ item }) => <StepRow step={item} chainUnitId={unitId} onOpen={setOpenStepId} />}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <ChainMap steps={steps} />
          {hasProvenance && <Provenance unitId={unitId} />}
        </View>
      }
      {...(!query.isUninitialized && refreshProps)}
    />
  );
};

/** A unit's chain of custody: its map and its transactions in order. */
const UnitDetailScreen = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { getUnitTypeName } = useLabels();
  const controller = useUnitDetailController();
  const { unitId, unit, query, steps, isLoading, isOffline, isNotFound, openStep } = controller;
  const hasSteps = steps.length > 0;

  return (
    <Screen
      header={
        <Header
          isTitleUnitId
          title={unitId}
          subtitle={getUnitTypeName(unit?.unitTypeId)}
          isRightWrappable
          right={unit && <UnitBadge unit={unit} />}
          onBack={navigation.goBack}
        />
      }
    >
      {isLoading && <SkeletonList />}
      {!isLoading && (isOffline || (hasSteps && !isNotFound)) && (
        <StaleBanner
          query={query}
          message={controller.hasServerChain ? undefined : t('units.detail.localOnly')}
        />
      )}
      {!isLoading &&
        (hasSteps ? <Chain controller={controller} /> : <EmptyChain controller={controller} />)}
      {openStep && <StepSheet step={openStep} onClose={() => controller.setOpenStepId(null)} />}
    </Screen>
  );
};

export default UnitDetailScreen;
