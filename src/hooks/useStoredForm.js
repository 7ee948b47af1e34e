import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createForm, findById, getAllowedTxTypes, hasFormContent } from '../domain';
import { discardForm, selectConfiguration, selectForms, storeForm } from '../redux';
import { useFormState } from './useFormState';

const STORE_DELAY_MS = 250;

/**
 * Returns the stored form of `mode` that is open at a location.
 * @param {import('../domain/form').Form[]} forms
 * @param {{ mode: 'single' | 'batch', locationId: string }} criteria
 */
export const findOpenForm = (forms, { mode, locationId }) =>
  forms.findLast((form) => form.mode === mode && form.locationId === locationId && !form.isOnHold);

/**
 * Holds the open form of a location: restores it, stores it shortly after each change, and keeps
 * it on the current configuration version for as long as it is blank. `form.txTypeId` is null if
 * the location allows no type.
 * @param {{ mode: 'single' | 'batch', locationId: string, initialTxTypeId?: string }} options
 */
export const useStoredForm = ({ mode, locationId, initialTxTypeId }) => {
  const dispatch = useDispatch();
  const configuration = useSelector(selectConfiguration);
  const storedForms = useSelector(selectForms);

  const createBlankForm = (preferredTxTypeId) => {
    const txTypes = getAllowedTxTypes(configuration, locationId);
    const txTypeId = (findById(txTypes, preferredTxTypeId) ?? txTypes[0])?.id;
    return createForm({ configuration, locationId, txTypeId, mode });
  };

  const { form, setForm, updateForm } = useFormState(() => {
    const storedForm = findOpenForm(storedForms, { mode, locationId });
    if (storedForm && hasFormContent(storedForm)) return storedForm;
    const blankForm = createBlankForm(initialTxTypeId ?? storedForm?.txTypeId);
    return storedForm ? { ...blankForm, id: storedForm.id } : blankForm;
  });

  // An emptied form must not pass its capture time or location on to the next unit.
  const isOutdated =
    form.configVersion !== configuration.project.configVersion ||
    form.capturedAt !== null ||
    form.locationId !== locationId;
  if (isOutdated && !hasFormContent(form))
    setForm({ ...createBlankForm(form.txTypeId), id: form.id });

  const storeOpenForm = () => dispatch(storeForm(form));

  // A failed write leaves the form on the screen, and Save reports the storage error.
  const writeForm = useEffectEvent(() => {
    storeOpenForm().catch(() => {});
  });
  useEffect(() => {
    const timer = setTimeout(() => writeForm(), STORE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [form]);
  useEffect(() => () => writeForm(), []);

  return {
    form,
    setForm,
    updateForm,
    storeOpenForm,
    discardOpenForm: () => dispatch(discardForm(form.id)),
    openBlankForm: () => setForm(createBlankForm(form.txTypeId)),
  };
};
