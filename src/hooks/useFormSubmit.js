import { useRef, useState } from 'react';

import { useServices } from '../context/services';

import { useGpsWatch } from './useGpsFix';

/**
 * Returns whether a form cannot be saved until the location permission is granted.
 * @param {object} form
 * @param {object} txType
 * @param {{ isRefused: boolean }} permission
 * @returns {boolean}
 */
export const isLocationPermissionRequired = (form, txType, permission) =>
  Boolean(txType.requiresGps) && permission.isRefused && !form.fix && !form.replacesId;

/**
 * Runs one submission at a time, with the form's capture time and GPS fix filled in.
 * `submitStatus` is `locating` while a type that requires GPS waits for a fix or its timeout.
 */
export const useFormSubmit = () => {
  const { clock } = useServices();
  const gpsWatch = useGpsWatch();
  const [submitStatus, setSubmitStatus] = useState('idle');
  // State would let a second tap through before the next render.
  const isSubmitting = useRef(false);

  const getFix = async (txType) => {
    const { tracker, permission } = gpsWatch;
    if (permission.isRefused) return null;
    const fix = tracker.getFreshFix();
    if (fix || !txType.requiresGps) return fix;
    setSubmitStatus('locating');
    return tracker.waitForFix();
  };

  /**
   * @param {object} form One that has a capture time keeps it, and its fix.
   * @param {object} txType
   * @param {(stampedForm: object) => Promise<void>} handleForm
   */
  const submitForm = async (form, txType, handleForm) => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      const stampedForm =
        form.capturedAt === null
          ? { ...form, capturedAt: clock.now(), fix: await getFix(txType) }
          : form;
      setSubmitStatus('saving');
      await handleForm(stampedForm);
    } finally {
      isSubmitting.current = false;
      setSubmitStatus('idle');
    }
  };

  return { gpsWatch, submitStatus, submitForm };
};
