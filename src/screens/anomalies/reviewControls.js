import Button from '../../components/buttons/button';
import ButtonRow from '../../components/buttons/buttonRow';
import TextField from '../../components/inputs/textField';
import { useTranslation } from '../../translations';

/** @typedef {ReturnType<typeof import('./useReviewForm').useReviewForm>} ReviewForm */

/**
 * The comment of a review.
 * @param {{ form: ReviewForm }} props
 */
export const CommentField = ({ form: { inputRef, comment, errorText, changeComment } }) => {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      ref={inputRef}
      label={t('anomalies.review.comment')}
      placeholder={t('anomalies.review.placeholder')}
      value={comment}
      error={errorText}
      onChangeText={changeComment}
    />
  );
};

/**
 * The buttons that send a review.
 * @param {{ form: ReviewForm, acknowledgeLabel: string, resolveLabel: string }} props
 */
export const ReviewButtons = ({ form, acknowledgeLabel, resolveLabel }) => {
  const getButtonProps = (status) => ({
    isLoading: form.pendingStatus === status,
    isDisabled: form.pendingStatus !== null && form.pendingStatus !== status,
    onPress: () => form.submitReview(status),
  });
  return (
    <ButtonRow>
      <Button variant="secondary" label={acknowledgeLabel} {...getButtonProps('acknowledged')} />
      <Button label={resolveLabel} {...getButtonProps('resolved')} />
    </ButtonRow>
  );
};
