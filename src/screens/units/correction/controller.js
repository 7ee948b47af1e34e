import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../../components/feedback/toast';
import { checkCorrection, createId, findById, toInputs } from '../../../domain';
import { useFormFocus } from '../../../hooks/useFormFocus';
import { useLabels } from '../../../hooks/useLabels';
import { usePostCorrectionMutation } from '../../../redux/reviewApi';
import { useTranslation } from '../../../translations';

/** Amends or voids the route's transaction, with a reason. A failed request keeps the input. */
export const useCorrectionController = () => {
  const navigation = useNavigation();
  const { transaction, kind } = useRoute().params;
  const { t, locale } = useTranslation();
  const labels = useLabels(transaction.configVersion);
  const txType = findById(labels.configuration.txTypes, transaction.txTypeId);
  const focus = useFormFocus();
  const [postCorrection, request] = usePostCorrectionMutation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [draft, setDraft] = useState(() => ({
    id: createId(),
    inputs: toInputs(txType?.fields ?? [], transaction.values, locale),
    reason: '',
  }));

  // A retry of the same draft keeps its id, so that the server applies it once.
  const changeDraft = (changes) => {
    setDraft((current) => ({ ...current, ...changes, id: createId() }));
    request.reset();
  };
  const check = checkCorrection({ ...draft, kind, txType, transaction, locale });

  useEffect(() => {
    if (!request.isSuccess) return;
    showToast({ tone: 'success', title: t(`units.correction.${kind}.done`) });
    navigation.goBack();
  }, [request.isSuccess, kind, navigation, t]);

  const submitCorrection = () => {
    setHasSubmitted(true);
    if (check.firstErrorName) {
      focus.scrollToAnchor(check.firstErrorName);
      return;
    }
    focus.scrollToTop();
    postCorrection({
      transactionId: transaction.id,
      id: draft.id,
      kind,
      values: kind === 'amend' ? check.values : undefined,
      reason: draft.reason.trim(),
    });
  };

  return {
    kind,
    transaction,
    txType,
    labels,
    focus,
    draft,
    quantity: check.quantity,
    errors: hasSubmitted ? check.errors : { fields: {} },
    requestError: request.error,
    isSaving: request.isLoading,
    hasUnsavedInput: !request.isSuccess && (check.hasChanges || draft.reason.trim() !== ''),
    changeInput: (key, input) => changeDraft({ inputs: { ...draft.inputs, [key]: input } }),
    changeReason: (reason) => changeDraft({ reason }),
    submitCorrection,
  };
};
