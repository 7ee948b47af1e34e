import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../../../constants/routes';
import { useFormEditor } from '../../../hooks/useFormEditor';
import { useFormState } from '../../../hooks/useFormState';
import { createEditForm } from '../../../redux';
import { useTranslation } from '../../../translations';

/**
 * Builds the form of a failed queue item.
 * @param {string} transactionId
 * @returns {{ form?: import('../../../domain/form').Form, error?: { code: string } }} Empty while
 *   loading.
 */
export const useEditForm = (transactionId) => {
  const dispatch = useDispatch();
  const { locale } = useTranslation();
  const initialLocale = useRef(locale);
  const [result, setResult] = useState({});

  useEffect(() => {
    dispatch(createEditForm({ id: transactionId, locale: initialLocale.current })).then(
      (form) => setResult({ form }),
      (error) => setResult({ error }),
    );
  }, [dispatch, transactionId]);

  return result;
};

/**
 * Edits the form of a failed item, and returns to the Queue after its save.
 * @param {import('../../../domain/form').Form} initialForm
 */
export const useEditTransaction = (initialForm) => {
  const navigation = useNavigation();
  const formState = useFormState(initialForm);
  const editor = useFormEditor(formState);
  const [isSaved, setIsSaved] = useState(false);

  // The saved item has a new ID, so the detail screen of the old one is skipped.
  useEffect(() => {
    if (isSaved) navigation.popTo(ROUTES.HOME, { screen: ROUTES.QUEUE });
  }, [isSaved, navigation]);

  return {
    editor,
    handleSaved: () => setIsSaved(true),
    hasUnsavedInput: formState.form !== initialForm && !isSaved,
  };
};
