import { useSelector } from 'react-redux';
import { useValueText } from '../../../components/cards/fieldValues/valueText';
import { computeQuantity, findById, isBlankInput } from '../../../domain';
import { useLabels } from '../../../hooks/useLabels';
import { selectUser } from '../../../redux';
import { useTranslation } from '../../../translations';

/**
 * Words a transaction of a chain, in the configuration version that it was captured under.
 * @param {object} transaction From the server or from this device.
 */
export const useStepText = (transaction) => {
  const { t, formatDateTime, formatQuantity } = useTranslation();
  const user = useSelector(selectUser);
  const labels = useLabels(transaction.configVersion);
  const { txTypeId, quantity, values, originalValues, destinationLocationId } = transaction;
  const txType = findById(labels.configuration.txTypes, txTypeId);
  const quantityUnit = transaction.quantityUnit ?? labels.getQuantityUnit(transaction.unitTypeId);
  const formatValue = useValueText(txType, quantityUnit);

  const formatOptionalQuantity = (value) =>
    typeof value === 'number' && quantityUnit ? formatQuantity(value, quantityUnit) : null;
  const originalQuantity = originalValues && txType && computeQuantity(txType, originalValues);
  const answeredFields = txType?.fields.filter(({ key }) => !isBlankInput(values[key])) ?? [];
  const refusalField =
    txType?.kind === 'reject' && answeredFields.find(({ key }) => key === 'reason');
  // Without deductions, the quantity field repeats the quantity beside the title.
  const isShownElsewhere = (field) =>
    field === refusalField ||
    field.kind === 'signature' ||
    (field.key === txType.quantityField && !txType.deductionFields?.length);

  const destinationEntry = {
    key: 'destination',
    label: t('units.step.destination'),
    value: labels.getLocationName(destinationLocationId),
  };

  return {
    configuration: labels.configuration,
    txType,
    title: labels.getTxTypeName(txTypeId),
    locationName: labels.getLocationName(transaction.locationId),
    time: formatDateTime(transaction.effectiveAt ?? transaction.capturedAt),
    authorName: transaction.userName ?? user.displayName,
    quantityText: formatOptionalQuantity(quantity),
    originalQuantityText:
      originalQuantity === quantity ? null : formatOptionalQuantity(originalQuantity),
    refusalReason: refusalField ? formatValue(refusalField, values) : null,
    signatures: answeredFields
      .filter(({ kind }) => kind === 'signature')
      .map(({ key, label }) => ({ key, label, signature: values[key] })),
    entries: [
      ...(destinationLocationId ? [destinationEntry] : []),
      ...answeredFields
        .filter((field) => !isShownElsewhere(field))
        .map((field) => ({
          key: `fields.${field.key}`,
          label: field.label,
          value: formatValue(field, values),
        })),
    ],
  };
};
