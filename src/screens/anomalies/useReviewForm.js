import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { countCharacters, MAX_TEXT_LENGTH } from '../../domain';
import { useTranslation } from '../../translations';

/**
 * Holds the comment that acknowledges or resolves anomalies. A failed request keeps it, and a
 * resolution closes the screen.
 * @param {(review: { status: 'acknowledged' | 'resolved', comment: string }) => Promise<void>} sendReview
 */
export const useReviewForm = (sendReview) => {
  const { t, translateError } = useTranslation();
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const [comment, setComment] = useState('');
  const [errorText, setErrorText] = useState(null);
  const [pendingStatus, setPendingStatus] = useState(null);
  const [isResolved, setIsResolved] = useState(false);

  // In an effect, because the discard guard must first see the cleared comment.
  useEffect(() => {
    if (isResolved && navigation.isFocused()) navigation.goBack();
  }, [isResolved, navigation]);

  const validateComment = (status) => {
    if (comment.trim() === '') return t(`anomalies.review.commentRequired.${status}`);
    return countCharacters(comment.trim()) > MAX_TEXT_LENGTH ? t('errors.commentTooLong') : null;
  };

  const submitReview = async (status) => {
    const validationError = validateComment(status);
    setErrorText(validationError);
    if (validationError) {
      inputRef.current?.focus();
      return;
    }
    setPendingStatus(status);
    try {
      await sendReview({ status, comment: comment.trim() });
      setComment('');
      setIsResolved(status === 'resolved');
    } catch (error) {
      setErrorText(t('anomalies.review.failed', { cause: translateError(error) }));
      inputRef.current?.focus();
    } finally {
      setPendingStatus(null);
    }
  };

  return {
    inputRef,
    comment,
    errorText,
    pendingStatus,
    submitReview,
    changeComment: (text) => {
      setComment(text);
      setErrorText(null);
    },
  };
};
