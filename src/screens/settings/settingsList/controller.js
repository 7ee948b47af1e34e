import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useErrorToast } from '../../../components/feedback/toast/useErrorToast';
import { PHOTO_QUALITIES } from '../../../domain';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectSettings, updateSettings } from '../../../redux';
import { LANGUAGES, useTranslation } from '../../../translations';

/** Holds the open sheet and the choices of each setting. */
export const useSettingsController = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [openSheetName, setOpenSheetName] = useState(null);
  const update = useAsyncAction((changes) => dispatch(updateSettings(changes)), useErrorToast());

  const closeSheet = () => setOpenSheetName(null);
  const describeSetting = (name, options) => ({
    rowProps: {
      title: t(`settings.${name}`),
      subtitle: options.find(({ value }) => value === settings[name]).label,
      onPress: () => setOpenSheetName(name),
    },
    sheetProps: {
      isVisible: openSheetName === name,
      title: t(`settings.${name}`),
      options,
      selectedValue: settings[name],
      onSelect: (value) => update.run({ [name]: value }),
      onClose: closeSheet,
    },
  });

  return {
    photoQuality: describeSetting(
      'photoQuality',
      Object.keys(PHOTO_QUALITIES).map((value) => ({
        value,
        label: t(`settings.photoQualities.${value}.label`),
        description: t(`settings.photoQualities.${value}.description`),
      })),
    ),
    language: describeSetting('language', [
      { value: null, label: t('settings.deviceLanguage') },
      ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
    ]),
    isSigningOut: openSheetName === 'signOut',
    startSignOut: () => setOpenSheetName('signOut'),
    closeSheet,
  };
};
