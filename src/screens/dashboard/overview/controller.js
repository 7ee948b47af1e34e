import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getLocalDate, getPresetRange, usesDestinations } from '../../../domain';
import { useNow } from '../../../hooks/useNow';
import { useRefetchOnReturn } from '../../../hooks/useRefresh';
import { selectConfiguration, useGetDashboardQuery } from '../../../redux';

/** @typedef {{ preset: string } | import('../../../domain').DateRange} RangeChoice */

const DEFAULT_CHOICE = { preset: 'last14Days' };

/** Loads the figures of the chosen range. A preset follows the date in the project's time zone. */
export const useDashboardController = () => {
  const configuration = useSelector(selectConfiguration);
  const { project } = configuration;
  const [choice, setChoice] = useState(DEFAULT_CHOICE);
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const today = getLocalDate(useNow(), project.timeZone);
  const range = choice.preset ? getPresetRange(choice.preset, today) : choice;

  const query = useGetDashboardQuery({ project: project.id, ...range });
  useRefetchOnReturn(query.refetch);

  return {
    query,
    dashboard: query.currentData,
    preset: choice.preset,
    range,
    today,
    timeZone: project.timeZone,
    hasDestinations: usesDestinations(configuration),
    isChoosingRange,
    setIsChoosingRange,
    chooseRange: (nextChoice) => {
      setChoice(nextChoice);
      setIsChoosingRange(false);
    },
  };
};
