import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { findById, matchUnitTypes, normalizeUnitId } from '../../../domain';
import { selectStockpiles } from '../../../redux';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Chip from '../../buttons/chip';
import ChipRow from '../../buttons/chipRow';
import UnitIdField from '../unitIdField';
import createStyles from './styles';

const MAX_SUGGESTION_COUNT = 12;

/**
 * The stockpile of a merge or split, with the known stockpiles as one-tap suggestions.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor, error?: string }} props
 */
const StockpileField = ({ editor, error }) => {
  const styles = useStyles(createStyles);
  const { t, formatQuantity } = useTranslation();
  const stockpiles = useSelector(selectStockpiles);
  const { form, txType, configuration, cameraPermission, focus, editForm } = editor;

  const unitTypes = configuration.unitTypes.filter(({ isStockpile }) => isStockpile);
  const stockpileId = normalizeUnitId(form.stockpileUnitId);
  const [unitType] = stockpileId ? matchUnitTypes(unitTypes, stockpileId) : [];
  const balance = findById(stockpiles, stockpileId)?.balance ?? null;
  const suggestions = unitType ? [] : stockpiles.filter(({ id }) => id.includes(stockpileId));
  const isMerge = txType.kind === 'merge';

  return (
    <View ref={focus.getAnchorRef('stockpileUnitId')} style={styles.field}>
      <UnitIdField
        label={isMerge ? t('capture.stockpileInto') : t('capture.stockpileFrom')}
        scanLabel={t('capture.scanStockpile')}
        value={form.stockpileUnitId}
        error={error}
        hint={
          unitType &&
          balance !== null &&
          t('capture.stockpileBalance', {
            quantity: formatQuantity(balance, unitType.quantityUnit),
          })
        }
        unitTypes={unitTypes}
        newIdUnitTypes={isMerge ? unitTypes : []}
        isValid={Boolean(unitType) && !error}
        isCameraRefused={cameraPermission.isRefused}
        onChangeText={(stockpileUnitId) => editForm({ stockpileUnitId }, 'stockpileUnitId')}
        onCode={(code) => editForm({ stockpileUnitId: normalizeUnitId(code) })}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ id }) => (
            <Chip
              key={id}
              isOutlined
              label={id}
              onPress={() => editForm({ stockpileUnitId: id })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
};

export default StockpileField;
