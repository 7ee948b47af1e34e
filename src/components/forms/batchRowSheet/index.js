import { useState } from 'react';
import { checkForm, getRowForm } from '../../../domain';
import { getUnitSymbol, useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import Chip from '../../buttons/chip';
import { useErrorText } from '../../inputs/fieldsForm/errorText';
import TextField from '../../inputs/textField';
import BottomSheet from '../../modals/bottomSheet';

/**
 * Edits what one unit of a batch does not share: its quantity, and its type if the ID fits several.
 * It is visible while mounted.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor, initialRow: object,
 *   knownUnit?: object | null, onClose: (row: object) => void }} props
 */
const BatchRowSheet = ({ editor, initialRow, knownUnit, onClose }) => {
  const { t, locale } = useTranslation();
  const getErrorText = useErrorText();
  const [row, setRow] = useState(initialRow);
  const [isChecked, setIsChecked] = useState(false);
  const { configuration, txType, submission } = editor;

  const form = getRowForm(submission.previewForm(), row, configuration);
  const { errors, unitType, unitTypeOptions } = checkForm({
    configuration,
    form,
    knownUnit,
    locale,
  });
  const quantityField = txType.fields.find(({ key }) => key === txType.quantityField);
  const quantityError = errors.fields[txType.quantityField] ?? errors.quantity;
  const submitRow = () => (quantityError ? setIsChecked(true) : onClose(row));

  return (
    <BottomSheet
      isVisible
      title={row.unitId}
      footer={<Button label={t('common.done')} onPress={submitRow} />}
      onClose={() => onClose(row)}
    >
      {unitTypeOptions.length > 1 &&
        unitTypeOptions.map(({ id, name }) => (
          <Chip
            key={id}
            isOutlined
            role="radio"
            label={name}
            isSelected={id === row.unitTypeId}
            onPress={() => setRow({ ...row, unitTypeId: id })}
          />
        ))}
      {quantityField && (
        <TextField
          autoFocus={unitTypeOptions.length <= 1}
          label={quantityField.label}
          value={row.quantityInput}
          placeholder={editor.form.inputs[quantityField.key]}
          hint={t('batch.rowQuantityHint')}
          error={isChecked && getErrorText(quantityError)}
          suffix={getUnitSymbol(unitType?.quantityUnit)}
          keyboardType="decimal-pad"
          returnKeyType="done"
          onChangeText={(quantityInput) => setRow({ ...row, quantityInput })}
          onSubmitEditing={submitRow}
        />
      )}
    </BottomSheet>
  );
};

export default BatchRowSheet;
