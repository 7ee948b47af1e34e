import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';

import { storeForm } from '../redux';

const STORE_DELAY_MS = 250;

/**
 * Returns whether the user has entered anything in a form.
 * @param {object} form
 * @returns {boolean}
 */
export const hasFormContent = (form) =>
  form.unitId !== '' ||
  form.stockpileUnitId !== '' ||
  form.destinationLocationId !== null ||
  form.photos.length > 0 ||
  form.rows.length > 0 ||
  Object.values(form.inputs).some((input) => input !== '' && input !== null);

/**
 * Holds the open form and stores it shortly after each change, so that it survives a process kill.
 * @param {() => object} createInitialForm
 * @returns {{ form: object, setForm: (form: object) => void,
 *   updateForm: (change: object | ((form: object) => object)) => void }}
 */
export const useStoredForm = (createInitialForm) => {
  const dispatch = useDispatch();
  const [form, setForm] = useState(createInitialForm);

  // A failed write leaves the form on the screen, and Save reports the storage error.
  const writeForm = useEffectEvent(() => dispatch(storeForm(form)).catch(() => {}));
  useEffect(() => {
    const timer = setTimeout(() => writeForm(), STORE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [form]);
  useEffect(() => () => writeForm(), []);

  const updateForm = useCallback(
    (change) =>
      setForm((current) => ({
        ...current,
        ...(typeof change === 'function' ? change(current) : change),
      })),
    [],
  );

  return { form, setForm, updateForm };
};
