import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { findById, isBlankInput, usesStockpile } from '../../../domain';
import { selectQueueRows, selectRetainedInputs } from '../../../redux';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import createStyles from './styles';

/**
 * Refills, in one tap, the blanks among the retained fields, destination and stockpile of the last
 * record of this type. It shows the values first, and renders nothing if there are none.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor }} props
 */
const SameAsLast = ({ editor: { form, txType, configuration, editForm } }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const retainedInputs = useSelector((state) => selectRetainedInputs(state, txType.id)) ?? {};
  const lastRow = useSelector((state) =>
    selectQueueRows(state).find(
      (row) => row.txTypeId === txType.id && row.locationId === form.locationId,
    ),
  );

  const fields = txType.fields.filter(
    ({ key, retainValue }) =>
      retainValue && isBlankInput(form.inputs[key]) && !isBlankInput(retainedInputs[key]),
  );
  const lastDestination =
    txType.destinationMode &&
    !form.destinationLocationId &&
    findById(configuration.locations, lastRow?.destinationLocationId);
  const destination = lastDestination?.active && lastDestination;
  const stockpileUnitId =
    usesStockpile(txType) && !form.stockpileUnitId && lastRow?.stockpileUnitId;

  const describeField = ({ key, kind, label }) => {
    if (kind === 'signature') return label;
    if (kind === 'number') return `${label} ${retainedInputs[key]}`;
    if (kind !== 'bool') return retainedInputs[key];
    return t('capture.fields.answer', {
      label,
      answer: retainedInputs[key] ? t('common.yes') : t('common.no'),
    });
  };
  const summary = [stockpileUnitId, ...fields.map(describeField), destination?.name]
    .filter(Boolean)
    .join(' · ');
  if (!summary) return null;

  const refillBlanks = () =>
    editForm(({ inputs }) => ({
      inputs: {
        ...inputs,
        ...Object.fromEntries(fields.map(({ key }) => [key, retainedInputs[key]])),
      },
      ...(destination && { destinationLocationId: destination.id }),
      ...(stockpileUnitId && { stockpileUnitId }),
    }));

  return (
    <Touchable
      aria-label={`${t('capture.sameAsLast')}, ${summary}`}
      style={styles.control}
      onPress={refillBlanks}
    >
      <History size={22} color={colors.primary} />
      <View style={styles.texts}>
        <AppText variant="label" color="primary">
          {t('capture.sameAsLast')}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {summary}
        </AppText>
      </View>
    </Touchable>
  );
};

export default SameAsLast;
