import { useMemo } from 'react';
import { View } from 'react-native';
import { LOCATION_ICONS } from '../../../constants/icons';
import { useTranslation } from '../../../translations';
import ChoiceField from '../../inputs/choiceField';

/**
 * The declared destination of a dispatch: any other active location that records an arrival.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor, error?: string }} props
 */
const DestinationField = ({ editor, error }) => {
  const { t } = useTranslation();
  const { form, txType, configuration, focus, editForm } = editor;

  const options = useMemo(() => {
    const dispatchIds = configuration.txTypes
      .filter(({ kind }) => kind === 'dispatch')
      .map(({ id }) => id);
    const destinations = configuration.locations
      .filter(({ id, active }) => active && id !== form.locationId)
      .filter(({ allowedTxTypeIds }) => allowedTxTypeIds.some((id) => !dispatchIds.includes(id)))
      .map(({ id, name, kind }) => ({
        value: id,
        label: name,
        description: t(`locationKinds.${kind}`),
        icon: LOCATION_ICONS[kind],
      }));
    const noChoice = { value: null, label: t('capture.fields.noChoice') };
    return txType.destinationMode === 'required' ? destinations : [...destinations, noChoice];
  }, [configuration, form.locationId, txType, t]);

  return (
    <View ref={focus.getAnchorRef('destinationLocationId')}>
      <ChoiceField
        label={t('capture.destination')}
        options={options}
        value={form.destinationLocationId}
        error={error}
        onChange={(destinationLocationId) => editForm({ destinationLocationId })}
      />
    </View>
  );
};

export default DestinationField;
