import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import Chip from '../../../components/buttons/chip';
import ChipRow from '../../../components/buttons/chipRow';
import OptionSheet from '../../../components/modals/optionSheet';
import { ANOMALY_SEVERITIES, ANOMALY_STATUSES } from '../../../constants/anomalies';
import { isAssignedTo } from '../../../domain';
import { selectConfiguration, selectUser } from '../../../redux';
import { useTranslation } from '../../../translations';

const FilterChip = ({ name, options, value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`anomalies.filters.${name}`);
  const anyOption = { value: undefined, label: t(`anomalies.filters.any.${name}`) };
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        aria-label={`${title}, ${(selectedOption ?? anyOption).label}`}
        isSelected={Boolean(selectedOption)}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={[anyOption, ...options]}
        selectedValue={value}
        onSelect={(nextValue) => onChange(name, nextValue)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

/**
 * The status, location and severity filters.
 * @param {{ filters: Record<string, string | undefined>,
 *   onChange: (name: string, value: string | undefined) => void }} props
 */
const FilterChips = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const { project, locations } = useSelector(selectConfiguration);

  const optionsByFilter = {
    status: ANOMALY_STATUSES.map((value) => ({ value, label: t(`anomalies.statuses.${value}`) })),
    location: locations
      .filter(({ id }) => isAssignedTo(user, { projectId: project.id, locationId: id }))
      .map(({ id, name }) => ({ value: id, label: name })),
    severity: ANOMALY_SEVERITIES.map((value) => ({
      value,
      label: t(`anomalies.severities.${value}`),
      description: t(`anomalies.severityHints.${value}`),
    })),
  };

  return (
    <ChipRow>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <FilterChip
          key={name}
          name={name}
          options={options}
          value={filters[name]}
          onChange={onChange}
        />
      ))}
    </ChipRow>
  );
};

export default FilterChips;
