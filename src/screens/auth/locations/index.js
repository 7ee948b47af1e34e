import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { FlatList } from 'react-native';
import Button from '../../../components/buttons/button';
import Badge from '../../../components/feedback/badge';
import EmptyState from '../../../components/feedback/emptyState';
import ChoiceHeader from '../../../components/headers/choiceHeader';
import SearchInput from '../../../components/inputs/searchInput';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import SectionBand from '../../../components/lists/sectionBand';
import ConfirmSheet from '../../../components/modals/confirmSheet';
import AppText from '../../../components/text/appText';
import { LOCATION_ICONS } from '../../../constants/icons';
import { useTranslation } from '../../../translations';
import { useConfigurationRefresh } from '../../settings/useConfigurationRefresh';
import { useLocationsController } from './controller';
import GpsNote from './gpsNote';

/** Picks the location where transactions are recorded. */
const LocationsScreen = () => {
  const { t, formatDistance } = useTranslation();
  const controller = useLocationsController();
  const refresh = useConfigurationRefresh();
  const { project, entries, currentLocation, candidate, query, hasLocations } = controller;

  const renderEntry = ({ item: { location, distanceM, isHere }, index }) => (
    <>
      {index === 0 && isHere && <SectionBand title={t('auth.locations.here')} />}
      {!isHere && entries[index - 1]?.isHere && <SectionBand title={t('auth.locations.others')} />}
      <ListRow
        icon={LOCATION_ICONS[location.kind]}
        tone={isHere ? 'success' : 'info'}
        title={location.name}
        subtitle={t(`locationKinds.${location.kind}`)}
        trailing={
          <>
            {distanceM !== null && (
              <AppText variant={isHere ? 'label' : 'body'}>{formatDistance(distanceM)}</AppText>
            )}
            {location.id === currentLocation?.id && <Badge label={t('auth.current')} />}
          </>
        }
        onPress={() => controller.selectCandidate(location)}
      />
    </>
  );

  return (
    <Screen
      header={
        <ChoiceHeader
          subtitle={[project.name, project.materialKind].filter(Boolean).join(' · ')}
          title={t('auth.locations.title')}
        >
          {hasLocations && (
            <SearchInput
              placeholder={t('auth.locations.search')}
              value={query}
              onChangeText={controller.setQuery}
            />
          )}
        </ChoiceHeader>
      }
      footer={
        controller.canChangeProject && (
          <Button
            label={t('auth.projects.change')}
            variant="secondary"
            onPress={controller.changeProject}
          />
        )
      }
    >
      {entries.length > 0 && (
        <FlatList
          data={entries}
          keyExtractor={({ location }) => location.id}
          keyboardShouldPersistTaps="handled"
          renderItem={renderEntry}
          ListFooterComponent={<GpsNote gps={controller.gps} />}
        />
      )}
      {entries.length === 0 && hasLocations && (
        <EmptyState
          icon={SearchX}
          title={t('common.noMatch', { query })}
          actionLabel={t('auth.locations.showAll')}
          onAction={() => controller.setQuery('')}
        />
      )}
      {!hasLocations && (
        <EmptyState
          icon={MapPinOff}
          title={t('auth.locations.emptyTitle')}
          message={t('auth.locations.emptyMessage')}
          actionLabel={t('settings.refresh')}
          isActionLoading={refresh.isRunning}
          onAction={refresh.run}
        />
      )}
      {candidate && (
        <ConfirmSheet
          isVisible
          title={t('auth.locations.confirmTitle', { name: candidate.name })}
          message={t('auth.locations.confirmMessage', {
            name: candidate.name,
            currentName: currentLocation.name,
          })}
          confirmLabel={t('auth.locations.confirm')}
          onConfirm={controller.confirmCandidate}
          onClose={controller.cancelCandidate}
        />
      )}
    </Screen>
  );
};

export default LocationsScreen;
