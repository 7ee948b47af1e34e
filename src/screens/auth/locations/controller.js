import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useErrorToast } from '../../../components/feedback/toast/useErrorToast';
import { ROUTES } from '../../../constants/routes';
import { computeDistanceM, findById } from '../../../domain';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useGpsFix } from '../../../hooks/useGpsFix';
import {
  chooseLocation,
  selectAvailableLocations,
  selectLocation,
  selectProject,
  selectProjects,
} from '../../../redux';
import { matchesQuery } from '../../../translations/search';

const collator = new Intl.Collator(undefined, { numeric: true });

// Nearest first; by name until there is a fix.
const rankLocations = (locations, fix) =>
  locations
    .map((location) => {
      const distanceM = fix && computeDistanceM(fix, location);
      return { location, distanceM, isHere: Boolean(fix) && distanceM <= location.radiusM };
    })
    .sort(
      (first, second) =>
        second.isHere - first.isHere ||
        first.distanceM - second.distanceM ||
        collator.compare(first.location.name, second.location.name),
    );

/** Lists a project's locations by distance, and confirms a change of location. */
export const useLocationsController = () => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const dispatch = useDispatch();
  const projects = useSelector(selectProjects);
  const currentProject = useSelector(selectProject);
  const currentLocation = useSelector(selectLocation);
  const project = findById(projects, params?.projectId) ?? currentProject ?? projects[0];
  const locations = useSelector((state) => selectAvailableLocations(state, project.id));
  const gps = useGpsFix();
  const entries = useMemo(() => rankLocations(locations, gps.fix), [locations, gps.fix]);
  const [query, setQuery] = useState('');
  const [candidate, setCandidate] = useState(null);

  const choice = useAsyncAction(async (location) => {
    setCandidate(null);
    await dispatch(chooseLocation({ projectId: project.id, locationId: location.id }));
    // The first choice replaces the whole stack instead.
    if (currentLocation) navigation.popTo(ROUTES.HOME);
  }, useErrorToast());

  return {
    project,
    currentLocation,
    gps,
    query,
    setQuery,
    hasLocations: locations.length > 0,
    entries: query ? entries.filter(({ location }) => matchesQuery(location.name, query)) : entries,
    canChangeProject: projects.length > 1 && !params?.projectId,
    changeProject: () => navigation.navigate(ROUTES.PROJECTS),
    candidate,
    selectCandidate: (location) => {
      if (currentLocation && location.id !== currentLocation.id) setCandidate(location);
      else choice.run(location);
    },
    confirmCandidate: () => choice.run(candidate),
    cancelCandidate: () => setCandidate(null),
  };
};
