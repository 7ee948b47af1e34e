import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { showToast } from '../../../components/feedback/toast';
import { selectProject } from '../../../redux';
import {
  listPageItems,
  useListAnomaliesInfiniteQuery,
  useUpdateAnomalyGroupMutation,
} from '../../../redux/reviewApi';
import { useTranslation } from '../../../translations';
import { useReviewForm } from '../useReviewForm';

/** Loads the anomalies of the route's group, and reviews them with one comment. */
export const useAnomalyGroupController = () => {
  const { groupKey } = useRoute().params;
  const { t } = useTranslation();
  const project = useSelector(selectProject);
  const query = useListAnomaliesInfiniteQuery({ project: project.id, group: groupKey });
  const anomalies = useMemo(() => listPageItems(query.currentData), [query.currentData]);
  const [updateGroup] = useUpdateAnomalyGroupMutation();

  const form = useReviewForm(async (review) => {
    const { updatedCount } = await updateGroup({ groupKey, ...review }).unwrap();
    const title = t(`anomalies.group.done.${review.status}`, { count: updatedCount });
    showToast({ tone: 'success', title });
  });

  return {
    query,
    anomalies,
    form,
    canReview: anomalies.some(({ status }) => status !== 'resolved'),
  };
};
