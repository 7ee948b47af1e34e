import { Platform, useWindowDimensions, View } from 'react-native';
import { isQuantityField } from '../../../domain';
import { useFormFocus } from '../../../hooks/useFormFocus';
import { useStyles } from '../../../themes';
import { getUnitSymbol, useTranslation } from '../../../translations';
import ListField from '../listField';
import SignatureField from '../signatureField';
import TextField from '../textField';
import YesNoField from '../yesNoField';
import { useErrorText } from './errorText';
import createStyles from './styles';

// Number fields share a line where each gets this width and its label, estimated, does not wrap.
const MIN_NUMBER_WIDTH = 136;
const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_MARGINS = 32;
// The decimal keypad has no minus sign.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/**
 * Tells whether a field is filled from the keyboard.
 * @param {{ kind: string }} field
 */
export const isTypedField = ({ kind }) => kind === 'number' || kind === 'text';

const Field = ({ field, textProps, onChange, ...props }) => {
  if (field.kind === 'list')
    return <ListField {...props} options={field.options} onChange={onChange} />;
  if (field.kind === 'bool') return <YesNoField {...props} onChange={onChange} />;
  if (field.kind === 'signature') return <SignatureField {...props} onChange={onChange} />;

  const numberKeyboard = field.min < 0 ? SIGNED_KEYBOARD : 'decimal-pad';
  return (
    <TextField
      {...props}
      {...textProps}
      value={props.value ?? ''}
      keyboardType={field.kind === 'number' ? numberKeyboard : 'default'}
      autoCorrect={false}
      onChangeText={onChange}
    />
  );
};

/**
 * The configured fields of a transaction type. `inputs` and `errors` are by field key, as the
 * domain's `parseFields` takes and returns them. With `focus`, each field's anchor and input are
 * registered as `fields.<key>`.
 * @param {{ txType: object, quantityUnit?: string, inputs: Record<string, unknown>,
 *   errors: Record<string, { code: string }>, onChange: (key: string, input: unknown) => void,
 *   isQuantityPerUnit?: boolean, focus?: ReturnType<typeof useFormFocus> }} props
 */
const FieldsForm = ({
  txType,
  quantityUnit,
  inputs,
  errors,
  onChange,
  isQuantityPerUnit = false,
  focus,
}) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { fontScale } = useWindowDimensions();
  const ownFocus = useFormFocus();
  const { getAnchorRef, getInputRef, focusInput } = focus ?? ownFocus;

  const renderField = (field, index) => {
    const { key, kind } = field;
    const isQuantity = isQuantityField(txType, key);
    const nextField = txType.fields.slice(index + 1).find(isTypedField);
    const label =
      isQuantity && isQuantityPerUnit
        ? t('capture.fields.perUnit', { label: field.label })
        : field.label;
    const labelWidth = label.length * LABEL_CHARACTER_WIDTH + LABEL_MARGINS;
    const flexBasis =
      kind === 'number' ? Math.max(MIN_NUMBER_WIDTH, labelWidth) * fontScale : '100%';

    return (
      <View key={key} ref={getAnchorRef(`fields.${key}`)} style={[styles.cell, { flexBasis }]}>
        <Field
          field={field}
          label={label}
          value={inputs[key] ?? undefined}
          error={getErrorText(errors[key])}
          textProps={{
            ref: getInputRef(`fields.${key}`),
            placeholder: field.required ? undefined : t('capture.fields.optional'),
            suffix: isQuantity && getUnitSymbol(quantityUnit),
            returnKeyType: nextField ? 'next' : 'done',
            submitBehavior: nextField ? 'submit' : 'blurAndSubmit',
            onSubmitEditing: () => nextField && focusInput(`fields.${nextField.key}`),
          }}
          onChange={(input) => onChange(key, input)}
        />
      </View>
    );
  };

  return <View style={styles.fields}>{txType.fields.map(renderField)}</View>;
};

export default FieldsForm;
