import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../components/feedback/toast';
import { describeBreaches } from '../../../components/forms/breachText';
import { checkForm, hasFormContent } from '../../../domain';
import { useFormEditor } from '../../../hooks/useFormEditor';
import { saveForm } from '../../../redux';
import { useTranslation } from '../../../translations';

const showSavedToast = ({ transactions, warnings, blockedRows }, t) => {
  const lines = [
    blockedRows.length > 0 && t('batch.blockedCount', { count: blockedRows.length }),
    describeBreaches(warnings, t),
  ].filter(Boolean);
  showToast({
    tone: lines.length > 0 ? 'warning' : 'success',
    title: t('batch.saved', { count: transactions.length }),
    message: lines.join('\n'),
  });
};

/**
 * Moves a batch between its shared values and its scans, and saves or leaves it.
 * @param {ReturnType<typeof import('../../../hooks/useStoredForm').useStoredForm>} formState
 */
export const useBatchCapture = (formState) => {
  const { form, setForm } = formState;
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const editor = useFormEditor(formState);
  const [isEditingValues, setIsEditingValues] = useState(form.rows.length === 0);
  const [isLeaving, setIsLeaving] = useState(false);
  const { configuration, submission } = editor;

  const sharedCheck = checkForm({ configuration, form: submission.previewForm(), locale });
  const sharedErrors = { ...sharedCheck.errors, unitId: null };

  const validateValues = () => {
    const isValid = editor.validateForm(sharedErrors);
    setIsEditingValues(!isValid);
    return isValid;
  };

  const saveRows = async (overrideReason) => {
    try {
      const result = await dispatch(
        saveForm({ form: await submission.stampForm(), locale, overrideReason }),
      );
      showSavedToast(result, t);
      if (result.remainingForm) setForm(result.remainingForm);
      else if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (error.code !== 'blocked') throw error;
      showToast({ tone: 'danger', title: t('batch.blockedCount', { count: form.rows.length }) });
    }
  };

  return {
    editor,
    sharedQuantity: sharedCheck.quantity,
    sharedErrors,
    isEditingValues,
    editValues: () => setIsEditingValues(true),
    validateValues,
    saveAll: ({ refreshUnits, overrideReason }) =>
      validateValues() &&
      submission.runSubmission(async () => {
        await refreshUnits();
        await saveRows(overrideReason);
      }),
    isLeaving,
    closeBatch: () => (hasFormContent(form) ? setIsLeaving(true) : navigation.goBack()),
    cancelLeaving: () => setIsLeaving(false),
    keepBatch: () => {
      setIsLeaving(false);
      submission.runSubmission(async () => {
        await formState.storeOpenForm();
        navigation.goBack();
      });
    },
    discardBatch: () => {
      setIsLeaving(false);
      submission.runSubmission(async () => {
        await formState.discardOpenForm();
        navigation.goBack();
      });
    },
  };
};
