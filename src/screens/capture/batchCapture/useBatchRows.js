import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../components/feedback/toast';
import { matchUnitTypes, MAX_BATCH_SIZE } from '../../../domain';
import { useKnownUnits } from '../../../hooks/useKnownUnits';
import { readScan } from '../../../redux';
import { useTranslation } from '../../../translations';
import { checkRows } from './rowResults';

/**
 * Adds, edits, removes and checks the rows of one batch form. `refusal` says why the last code was
 * not added.
 * @param {import('../../../hooks/useFormEditor').FormEditor} editor
 */
export const useBatchRows = ({ form, configuration, submission, editForm }) => {
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const unitIds = form.rows.map(({ unitId }) => unitId);
  const { knownUnits, addUnit, refreshUnits } = useKnownUnits(unitIds);
  const [refusal, setRefusal] = useState(null);
  // Scans can arrive faster than renders, so duplicates are checked against this, not the form.
  const addedIds = useRef(new Set(unitIds));

  const getRefusal = (unitId) => {
    if (matchUnitTypes(configuration.unitTypes, unitId).length === 0) {
      return t('capture.scanner.unrecognized', { text: unitId });
    }
    if (addedIds.current.has(unitId)) return t('batch.duplicate', { unitId });
    return addedIds.current.size >= MAX_BATCH_SIZE
      ? t('batch.full', { unitId, max: MAX_BATCH_SIZE })
      : null;
  };

  const addCode = async (code) => {
    // The form being saved is about to be replaced, and the row would vanish with it.
    if (submission.isBusy) {
      showToast({ tone: 'warning', title: t('batch.scannedWhileSaving') });
      return;
    }
    try {
      const { unitId, ticket } = await dispatch(readScan(code));
      const message = getRefusal(unitId);
      setRefusal(message);
      // The ticket of a listed unit may lift its block.
      if (ticket || !message) addUnit(unitId);
      if (message) return;
      addedIds.current.add(unitId);
      const row = { unitId, unitTypeId: ticket?.unitTypeId ?? null, quantityInput: '' };
      editForm(({ rows }) => ({ rows: [...rows, row] }));
    } catch (error) {
      setRefusal(t(`capture.errors.${error.code}`, { defaultValue: t('capture.failed') }));
    }
  };

  const removeRow = useCallback(
    (unitId) => {
      addedIds.current.delete(unitId);
      setRefusal(null);
      editForm(({ rows }) => ({ rows: rows.filter((row) => row.unitId !== unitId) }));
    },
    [editForm],
  );

  return {
    results: checkRows({ configuration, form: submission.previewForm(), knownUnits, locale }),
    knownUnits,
    refusal,
    addCode,
    removeRow,
    replaceRow: (newRow) =>
      editForm(({ rows }) => ({
        rows: rows.map((row) => (row.unitId === newRow.unitId ? newRow : row)),
      })),
    refreshUnits,
  };
};
