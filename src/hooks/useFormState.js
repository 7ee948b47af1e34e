import { useCallback, useState } from 'react';

/**
 * Holds a form. `updateForm` merges a change, or the result of a function of the current form.
 * @param {object | (() => object)} initialForm
 * @returns {{ form: import('../domain/form').Form, setForm: (form: object) => void,
 *   updateForm: (change: object | ((form: object) => object)) => void }}
 */
export const useFormState = (initialForm) => {
  const [form, setForm] = useState(initialForm);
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
