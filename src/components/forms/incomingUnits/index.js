import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';
import { findById, normalizeUnitId } from '../../../domain';
import { selectIncomingUnits } from '../../../redux';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import createStyles from './styles';

// These kinds start a movement, so a unit on its way is never their subject.
const OUTGOING_KINDS = ['dispatch', 'split'];

/**
 * The units dispatched to this location, narrowed by what is typed as the unit ID.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor,
 *   onSelect: (unit: { id: string, unitTypeId: string }) => void }} props
 */
const IncomingUnits = ({ editor: { form, txType, configuration }, onSelect }) => {
  const styles = useStyles(createStyles);
  const { t, formatQuantity, formatDateTime } = useTranslation();
  const query = normalizeUnitId(form.unitId);
  const units = useSelector(selectIncomingUnits).filter(({ id }) => id.includes(query));
  if (units.length === 0 || OUTGOING_KINDS.includes(txType.kind)) return null;

  const renderUnit = ({ item: unit }) => {
    const quantityUnit = findById(configuration.unitTypes, unit.unitTypeId)?.quantityUnit;
    const hasQuantity = quantityUnit && (unit.dispatchedQuantity ?? null) !== null;
    const details = [
      hasQuantity && formatQuantity(unit.dispatchedQuantity, quantityUnit),
      formatDateTime(unit.statusSince),
    ];

    return (
      <Touchable style={styles.card} onPress={() => onSelect(unit)}>
        <AppText variant="unitId">{unit.id}</AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {findById(configuration.locations, unit.originLocationId)?.name}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong">
        {t('capture.incoming.title', { count: units.length })}
      </AppText>
      <FlatList
        horizontal
        data={units}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={renderUnit}
      />
    </View>
  );
};

export default IncomingUnits;
