import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import IconButton from '../../../components/buttons/iconButton';
import EmptyState from '../../../components/feedback/emptyState';
import SkeletonList from '../../../components/feedback/skeletonList';
import StaleBanner from '../../../components/feedback/staleBanner';
import Header from '../../../components/headers/header';
import SearchInput from '../../../components/inputs/searchInput';
import Screen from '../../../components/layout/screen';
import PagedList from '../../../components/lists/pagedList';
import SectionBand from '../../../components/lists/sectionBand';
import ScannerModal from '../../../components/scanner/scannerModal';
import { useTranslation } from '../../../translations';
import { useUnitSearchController } from './controller';
import UnitRow from './unitRow';

const SearchResults = ({ controller }) => {
  const { t } = useTranslation();
  const { prefix, query, units, isLoading, isLocalOnly, openUnit, setIsScanning } = controller;

  if (isLoading) return <SkeletonList />;
  if (units.length > 0) {
    return (
      <PagedList
        key={prefix}
        query={query}
        data={units}
        renderItem={({ item }) => <UnitRow unit={item} onPress={openUnit} />}
        ListHeaderComponent={prefix ? null : <SectionBand title={t('units.search.recent')} />}
      />
    );
  }
  const noMatchKey = isLocalOnly ? 'units.search.noLocalMatch' : 'units.search.noMatch';
  return (
    <EmptyState
      icon={prefix ? SearchX : Search}
      title={t(prefix ? 'units.search.noMatchTitle' : 'units.search.promptTitle')}
      message={t(prefix ? noMatchKey : 'units.search.prompt', { prefix })}
      actionLabel={t('units.search.scanLabel')}
      onAction={() => setIsScanning(true)}
    />
  );
};

/** Finds a unit by typing or scanning its ID. */
const UnitSearchScreen = () => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const controller = useUnitSearchController();
  const { text, query, isLocalOnly, isScanning, setIsScanning } = controller;

  return (
    <Screen
      header={
        <Header title={t('units.search.title')} onBack={navigation.goBack}>
          <SearchInput
            autoCapitalize="characters"
            autoFocus={!text && !isScanning}
            placeholder={t('units.search.placeholder')}
            value={text}
            accessory={
              <IconButton
                icon={ScanLine}
                label={t('units.search.scan')}
                color="primary"
                onPress={() => setIsScanning(true)}
              />
            }
            onChangeText={controller.setText}
            onSubmitEditing={controller.submitText}
          />
        </Header>
      }
    >
      <StaleBanner query={query} message={isLocalOnly ? t('units.search.localOnly') : undefined} />
      <SearchResults controller={controller} />
      {isScanning && (
        <ScannerModal onScan={controller.acceptScan} onClose={() => setIsScanning(false)} />
      )}
    </Screen>
  );
};

export default UnitSearchScreen;
