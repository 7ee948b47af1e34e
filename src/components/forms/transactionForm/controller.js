import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { checkForm, isBlankInput, matchUnitTypes, normalizeUnitId } from '../../../domain';
import { useKnownUnit } from '../../../hooks/useKnownUnit';
import { readScan, saveForm } from '../../../redux';
import { useTranslation } from '../../../translations';
import { showToast } from '../../feedback/toast';
import { isTypedField } from '../../inputs/fieldsForm';
import { describeBreaches } from '../breachText';

// An input cannot take focus until the scanner's modal has closed.
const FOCUS_DELAY_MS = 150;

const showSavedToast = ({ transactions: [{ unitId, overrideReason }], warnings }, t) => {
  const count = warnings.length;
  const message = describeBreaches(warnings, t);
  if (overrideReason) {
    showToast({ tone: 'warning', title: t('capture.savedAsException', { unitId }), message });
  } else if (count > 0) {
    showToast({
      tone: 'warning',
      title: t('capture.savedWithWarnings', { unitId, count }),
      message,
    });
  } else {
    showToast({ tone: 'success', title: t('capture.saved', { unitId }) });
  }
};

/**
 * Checks a single-unit form as it is typed, takes its codes, and saves it.
 * @param {import('../../../hooks/useFormEditor').FormEditor} editor
 * @param {(transaction: object) => void} onSaved
 */
export const useTransactionForm = (editor, onSaved) => {
  const { form, configuration, txType, submission, focus, editForm } = editor;
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);
  const isUsingKeyboard = useRef(false);
  const focusTimer = useRef(null);
  useEffect(() => () => clearTimeout(focusTimer.current), []);

  const unitId = normalizeUnitId(form.unitId);
  const isIdValid = useMemo(
    () => unitId !== '' && matchUnitTypes(configuration.unitTypes, unitId).length > 0,
    [configuration, unitId],
  );
  const { knownUnit, isSettled, refreshUnit } = useKnownUnit(
    form.projectId,
    isIdValid ? unitId : null,
  );
  const checkWithUnit = (unit) =>
    checkForm({ configuration, form: submission.previewForm(), knownUnit: unit, locale });
  const check = checkWithUnit(knownUnit);

  // Retained fields are left to "Same as last".
  const focusFirstBlankField = (delayMs) => {
    const field = txType.fields
      .filter(isTypedField)
      .find(({ key, retainValue }) => !retainValue && isBlankInput(form.inputs[key]));
    if (!field) return;
    if (delayMs === 0) focus.focusInput(`fields.${field.key}`);
    else focusTimer.current = setTimeout(() => focus.focusInput(`fields.${field.key}`), delayMs);
  };

  const enterCode = async (code, { isFromKeyboard = false, unitTypeId = null }) => {
    isUsingKeyboard.current = isFromKeyboard;
    try {
      const scan = await dispatch(readScan(code));
      editForm({ unitId: scan.unitId, unitTypeId: scan.ticket?.unitTypeId ?? unitTypeId });
      if (scan.ticket) {
        showToast({ tone: 'success', title: t('capture.ticketRead', { unitId: scan.unitId }) });
        // The form may already hold this ID, which alone would not start a lookup.
        if (scan.unitId === unitId) await refreshUnit();
      }
      if (matchUnitTypes(configuration.unitTypes, scan.unitId).length > 0) {
        focusFirstBlankField(isFromKeyboard ? 0 : FOCUS_DELAY_MS);
      }
    } catch (error) {
      if (isFromKeyboard) editForm({ unitId: '' });
      showToast({
        tone: 'danger',
        title: t(`capture.errors.${error.code}`, { defaultValue: t('capture.failed') }),
      });
    }
  };

  const saveUnlessBlocked = async (overrideReason) => {
    // A sync or another phone may have lifted a block since the lookup.
    const unit = isSettled && check.blocks.length === 0 ? knownUnit : await refreshUnit();
    if (!overrideReason && checkWithUnit(unit).blocks.length > 0) return null;
    try {
      return await dispatch(
        saveForm({ form: await submission.stampForm(), locale, overrideReason }),
      );
    } catch (error) {
      if (error.code !== 'blocked') throw error;
      await refreshUnit();
      return null;
    }
  };

  const submitForm = (overrideReason) => {
    if (!editor.validateForm(check.errors)) return;
    submission.runSubmission(async () => {
      const result = await saveUnlessBlocked(overrideReason);
      if (!result) {
        focus.scrollToAnchor('unitId');
        return;
      }
      showSavedToast(result, t);
      onSaved(result.transactions[0]);
      focus.scrollToTop();
      if (isUsingKeyboard.current) focus.focusInput('unitId');
      else Keyboard.dismiss();
    });
  };

  return {
    check,
    knownUnit,
    isIdValid,
    // Until the server answers, an unseen unit would be blocked for no reason.
    blocks: isSettled ? check.blocks : [],
    ruleWarnings: isSettled ? check.warnings.filter(({ ruleId }) => ruleId) : [],
    enterCode,
    submitForm,
    isOverrideOpen,
    openOverride: () => setIsOverrideOpen(editor.validateForm(check.errors)),
    closeOverride: () => setIsOverrideOpen(false),
  };
};
