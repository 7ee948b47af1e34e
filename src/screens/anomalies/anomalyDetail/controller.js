import { useRoute } from '@react-navigation/native';
import { showToast } from '../../../components/feedback/toast';
import { useGetAnomalyQuery, useUpdateAnomalyMutation } from '../../../redux/reviewApi';
import { useTranslation } from '../../../translations';
import { useReviewForm } from '../useReviewForm';

/** Loads the route's anomaly and reviews it. */
export const useAnomalyDetailController = () => {
  const { anomalyId } = useRoute().params;
  const { t } = useTranslation();
  const query = useGetAnomalyQuery({ id: anomalyId });
  const [updateAnomaly] = useUpdateAnomalyMutation();

  const form = useReviewForm(async (review) => {
    await updateAnomaly({ id: anomalyId, ...review }).unwrap();
    showToast({ tone: 'success', title: t(`anomalies.review.done.${review.status}`) });
  });

  const detail = query.currentData;
  const hasComment = form.comment.trim() !== '';
  return {
    query,
    detail,
    form,
    hasComment,
    // The form stays if a live update resolves the anomaly while the user is typing.
    canReview: Boolean(detail) && (detail.anomaly.status !== 'resolved' || hasComment),
  };
};
