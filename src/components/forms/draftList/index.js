import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getTransactionIcon } from '../../../constants/icons';
import { findById } from '../../../domain';
import { selectConfiguration } from '../../../redux';
import { useTranslation } from '../../../translations';
import Banner from '../../feedback/banner';
import OptionSheet from '../../modals/optionSheet';

/**
 * The count of the forms on hold, which opens their list. Renders nothing without any.
 * @param {{ forms: import('../../../domain/form').Form[], locationId: string,
 *   onResume: (form: import('../../../domain/form').Form) => void }} props
 */
const DraftList = ({ forms, locationId, onResume }) => {
  const { t, formatDateTime } = useTranslation();
  const { txTypes, locations } = useSelector(selectConfiguration);
  const [isOpen, setIsOpen] = useState(false);
  if (forms.length === 0) return null;

  const toOption = (form) => {
    const txType = findById(txTypes, form.txTypeId);
    const details = [
      txType?.name,
      form.locationId !== locationId && findById(locations, form.locationId)?.name,
      form.capturedAt !== null && formatDateTime(form.capturedAt),
    ];
    return {
      value: form.id,
      label: form.unitId || t('capture.hold.noUnitId'),
      isUnitId: form.unitId !== '',
      description: details.filter(Boolean).join(' · '),
      icon: getTransactionIcon(txType),
    };
  };

  return (
    <>
      <Banner
        icon={CirclePause}
        title={t('capture.hold.count', { count: forms.length })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('capture.hold.title')}
        options={forms.map(toOption)}
        onSelect={(id) => onResume(findById(forms, id))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default DraftList;
