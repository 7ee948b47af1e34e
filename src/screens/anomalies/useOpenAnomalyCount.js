import { useSelector } from 'react-redux';
import { selectProject } from '../../redux';
import { useCountAnomaliesQuery } from '../../redux/reviewApi';

// The tab bar is always mounted, so this is what updates it while the live connection is down.
const POLLING_INTERVAL_MS = 120_000;

/** Returns the number of open anomalies at the user's locations in the current project. */
export const useOpenAnomalyCount = () => {
  const project = useSelector(selectProject);
  const { currentData } = useCountAnomaliesQuery(
    { project: project.id },
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  return currentData?.openCount ?? 0;
};
