import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../../../components/feedback/toast';
import { hasFormContent } from '../../../domain';
import { useFormEditor } from '../../../hooks/useFormEditor';
import { findOpenForm } from '../../../hooks/useStoredForm';
import { selectForms, storeForm } from '../../../redux';
import { useTranslation } from '../../../translations';

/**
 * Moves the Capture screen between its open form, the forms on hold and a blank one.
 * @param {ReturnType<typeof import('../../../hooks/useStoredForm').useStoredForm>} formState
 */
export const useCapture = (formState) => {
  const { form, setForm, openBlankForm, discardOpenForm } = formState;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const editor = useFormEditor(formState);
  const storedForms = useSelector(selectForms);
  const [lastDispatch, setLastDispatch] = useState(null);
  const [isClearing, setIsClearing] = useState(false);
  const { submission, txType, focus } = editor;
  const hasContent = hasFormContent(form);

  const holdOpenForm = async () =>
    dispatch(storeForm({ ...(await submission.stampForm()), isOnHold: true }));

  // The action replaces the form, so the new one is shown from its top.
  const replaceForm = (action) =>
    submission.runSubmission(async () => {
      await action();
      focus.scrollToTop();
    });

  return {
    editor,
    hasContent,
    // A form left open at another location counts as on hold.
    drafts: storedForms.filter(
      (stored) => stored.mode === 'single' && stored.id !== form.id && hasFormContent(stored),
    ),
    batchRowCount:
      findOpenForm(storedForms, { mode: 'batch', locationId: form.locationId })?.rows.length ?? 0,
    ticketDispatch: hasContent ? null : lastDispatch,
    isClearing,
    setIsClearing,
    handleSaved: (transaction) => {
      setLastDispatch(txType.offersTicket ? transaction : null);
      openBlankForm();
    },
    holdForm: () =>
      replaceForm(async () => {
        await holdOpenForm();
        openBlankForm();
        showToast({ tone: 'info', title: t('capture.hold.done') });
      }),
    resumeForm: (draft) =>
      replaceForm(async () => {
        await (hasContent ? holdOpenForm() : discardOpenForm());
        setForm({ ...draft, isOnHold: false });
      }),
    clearForm: () => {
      setIsClearing(false);
      replaceForm(async () => {
        await discardOpenForm();
        openBlankForm();
      });
    },
  };
};
