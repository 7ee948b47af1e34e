import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { findById } from '../domain';
import { selectConfigurationVersion } from '../redux';
import { useFormFocus } from './useFormFocus';
import { useFormSubmit } from './useFormSubmit';
import { useKeepAwake } from './useKeepAwake';
import { usePermission } from './usePermission';

// These describe a form that is not finished yet, so they wait for the first Save.
const INCOMPLETE_CODES = ['required', 'tooFewPhotos', 'unitTypeRequired'];

// Lists errors as `[name, error]` in screen order. A negative net belongs to the quantity field.
const listErrors = (errors, txType) =>
  [
    ['unitId', errors.unitId],
    ['stockpileUnitId', errors.stockpileUnitId],
    ...txType.fields.map(({ key }) => [
      `fields.${key}`,
      errors.fields[key] ?? (key === txType.quantityField && errors.quantity),
    ]),
    ['destinationLocationId', errors.destinationLocationId],
    ['photos', errors.photos],
  ].filter(([, error]) => error);

/**
 * What the single and batch forms share: configuration, permissions, focus, submission, and which
 * errors to show. Parts of the form are named as in `listErrors`.
 * @param {Pick<ReturnType<typeof import('./useFormState').useFormState>, 'form' | 'updateForm'>} formState
 */
export const useFormEditor = ({ form, updateForm }) => {
  const configuration = useSelector((state) =>
    selectConfigurationVersion(state, form.projectId, form.configVersion),
  );
  const txType = findById(configuration.txTypes, form.txTypeId);
  const submission = useFormSubmit(form, txType);
  const cameraPermission = usePermission('camera');
  const focus = useFormFocus();
  const [validatedFormId, setValidatedFormId] = useState(null);
  const [typingName, setTypingName] = useState(null);
  useKeepAwake();

  const isLocationBlocking =
    txType.requiresGps && submission.gpsWatch.permission.isRefused && !form.fix && !form.replacesId;

  // Returns the errors to show, by name. The input being typed in hides its error.
  const getVisibleErrors = (errors) =>
    Object.fromEntries(
      listErrors(errors, txType).filter(
        ([name, { code }]) =>
          validatedFormId === form.id || (name !== typingName && !INCOMPLETE_CODES.includes(code)),
      ),
    );

  // Shows all errors, scrolls to the first, and returns whether there is none.
  const validateForm = (errors) => {
    const [firstName] = listErrors(errors, txType)[0] ?? [];
    if (!firstName && !isLocationBlocking) return true;
    setValidatedFormId(form.id);
    if (isLocationBlocking) focus.scrollToTop();
    else focus.scrollToAnchor(firstName);
    return false;
  };

  /** Applies a change. `name` is given for one that is typed and may be unfinished. */
  const editForm = useCallback(
    (change, name = null) => {
      setTypingName(name);
      updateForm(change);
    },
    [updateForm],
  );

  return {
    form,
    configuration,
    txType,
    location: findById(configuration.locations, form.locationId),
    submission,
    cameraPermission,
    isLocationBlocking,
    focus,
    editForm,
    getVisibleErrors,
    validateForm,
  };
};

/** @typedef {ReturnType<typeof useFormEditor>} FormEditor */
