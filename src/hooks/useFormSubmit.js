import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../context/services';
import { useGpsWatch } from './useGpsFix';

/**
 * Runs one submission of a form at a time and keeps its error. `status` is `locating` while a type
 * that requires GPS waits for a fix or its timeout.
 * @param {import('../domain/form').Form} form
 * @param {{ requiresGps: boolean }} txType
 */
export const useFormSubmit = (form, txType) => {
  const { clock } = useServices();
  const gpsWatch = useGpsWatch();
  const [status, setStatus] = useState('idle');
  const [failure, setFailure] = useState(null);
  // State would let a second tap through before the next render.
  const isRunning = useRef(false);
  const unmountSignal = useRef(null);

  // A submission that outlived its screen could replace a reopened form, or reach the next user's
  // account. So leaving the screen ends the wait for a fix, and the submission completes at once.
  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  const getCurrentFix = () =>
    gpsWatch.permission.isRefused ? null : gpsWatch.tracker.getFreshFix();

  /** Returns the form with the current time and fix, unless it has a capture time already. */
  const previewForm = () =>
    form.capturedAt === null ? { ...form, capturedAt: clock.now(), fix: getCurrentFix() } : form;

  /** Like `previewForm`, but waits for a fix that the type requires. */
  const stampForm = async () => {
    const stampedForm = previewForm();
    const canWait = form.capturedAt === null && !gpsWatch.permission.isRefused;
    if (stampedForm.fix || !txType.requiresGps || !canWait) return stampedForm;
    Keyboard.dismiss();
    setStatus('locating');
    const fix = await gpsWatch.tracker.waitForFix(unmountSignal.current);
    setStatus('saving');
    return { ...stampedForm, fix };
  };

  const runSubmission = async (submit) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('saving');
    setFailure(null);
    try {
      await submit();
    } catch (error) {
      setFailure({ formId: form.id, error });
    } finally {
      isRunning.current = false;
      setStatus('idle');
    }
  };

  return {
    gpsWatch,
    status,
    isBusy: status !== 'idle',
    error: failure?.formId === form.id ? failure.error : null,
    previewForm,
    stampForm,
    runSubmission,
  };
};
