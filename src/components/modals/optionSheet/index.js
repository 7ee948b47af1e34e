import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { matchesQuery } from '../../../translations/search';
import SearchInput from '../../inputs/searchInput';
import ListRow from '../../lists/listRow';
import AppText from '../../text/appText';
import BottomSheet from '../bottomSheet';
import createStyles from './styles';

/**
 * @typedef {{ value: unknown, label: string, isUnitId?: boolean, description?: string,
 *   icon?: import('react').ElementType }} Option
 */

export const MAX_OPTIONS_WITHOUT_SEARCH = 12;

const OptionList = ({ options, selectedValue, onSelect }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchInput
            isOutlined
            placeholder={t('common.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        role="radiogroup"
        data={options.filter(({ label }) => matchesQuery(label, query))}
        keyExtractor={({ value }) => String(value)}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        ListEmptyComponent={
          <AppText color="mutedText" style={styles.noMatch}>
            {t('common.noMatch', { query })}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            role="radio"
            aria-checked={item.value === selectedValue}
            icon={item.icon}
            title={item.label}
            isTitleUnitId={item.isUnitId}
            subtitle={item.description}
            trailing={item.value === selectedValue && <Check size={22} color={colors.primary} />}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </>
  );
};

/**
 * A sheet that picks one option, with a search box for long lists. It closes after `onSelect`.
 * @param {{ isVisible: boolean, title: string, options: Option[], selectedValue?: unknown,
 *   onSelect: (value: unknown) => void, onClose: () => void }} props
 */
const OptionSheet = ({ isVisible, title, options, selectedValue, onSelect, onClose }) => (
  <BottomSheet isVisible={isVisible} title={title} isScrollable={false} onClose={onClose}>
    <OptionList
      options={options}
      selectedValue={selectedValue}
      onSelect={(value) => {
        onSelect(value);
        onClose();
      }}
    />
  </BottomSheet>
);

export default OptionSheet;
