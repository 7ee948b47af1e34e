import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import EmptyState from '../../../components/feedback/emptyState';
import QueryFallback from '../../../components/feedback/queryFallback';
import StaleBanner from '../../../components/feedback/staleBanner';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import PagedList from '../../../components/lists/pagedList';
import SectionBand from '../../../components/lists/sectionBand';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../translations';
import { useUnitsInTransit } from '../useUnitsInTransit';
import TransitRow from './transitRow';

/** The units that have left and not arrived. */
const InTransitScreen = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { query, units } = useUnitsInTransit();
  const now = useNow();

  return (
    <Screen header={<Header title={t('units.inTransit.title')} onBack={navigation.goBack} />}>
      {query.currentData ? (
        <>
          <StaleBanner query={query} />
          {units.length === 0 ? (
            <EmptyState
              icon={Truck}
              title={t('units.inTransit.emptyTitle')}
              message={t('units.inTransit.empty')}
              actionLabel={t('units.detail.goBack')}
              onAction={navigation.goBack}
            />
          ) : (
            <PagedList
              query={query}
              data={units}
              renderItem={({ item }) => <TransitRow unit={item} now={now} />}
              ListHeaderComponent={<SectionBand title={t('units.inTransit.order')} />}
            />
          )}
        </>
      ) : (
        <QueryFallback query={query} offlineMessage={t('units.inTransit.offline')} />
      )}
    </Screen>
  );
};

export default InTransitScreen;
