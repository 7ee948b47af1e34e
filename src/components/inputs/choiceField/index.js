import { useState } from 'react';
import OptionSheet from '../../modals/optionSheet';
import SelectField from '../selectField';

/**
 * A field whose value is chosen in a sheet, which is searchable when it is long.
 * @param {{ label: string, options: { value: string, label: string }[], value: string | null,
 *   error?: string, onChange: (value: string | null) => void }} props
 */
const ChoiceField = ({ label, options, value, error, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value && options.find((option) => option.value === value)?.label;

  return (
    <>
      <SelectField
        label={label}
        valueLabel={valueLabel}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default ChoiceField;
