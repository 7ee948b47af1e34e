import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { findById, getStatusLabel } from '../domain';
import {
  loadConfigurationVersion,
  selectConfiguration,
  selectConfigurationVersion,
} from '../redux';
import { useTranslation } from '../translations';

const createLabels = (configuration, t) => ({
  configuration,
  getLocationName: (id) =>
    findById(configuration.locations, id)?.name ?? t('units.removedLocation'),
  getTxTypeName: (id) => findById(configuration.txTypes, id)?.name ?? t('units.removedType'),
  getUnitTypeName: (id) => findById(configuration.unitTypes, id)?.name,
  getQuantityUnit: (unitTypeId) => findById(configuration.unitTypes, unitTypeId)?.quantityUnit,
  getStatusLabel: (status) => getStatusLabel(configuration, status),
});

/**
 * Returns the functions that name the IDs and keys of the current project.
 * @param {number} [configVersion] The version that a transaction was captured under, which still
 *   has what was removed since. The current version stands in until it has loaded.
 */
export const useLabels = (configVersion) => {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const current = useSelector(selectConfiguration);
  const projectId = current.project.id;
  const configuration = useSelector((state) =>
    configVersion ? selectConfigurationVersion(state, projectId, configVersion) : current,
  );
  const isMissing = Boolean(configVersion) && configuration.project.configVersion !== configVersion;

  useEffect(() => {
    if (isMissing) dispatch(loadConfigurationVersion({ projectId, configVersion }));
  }, [dispatch, isMissing, projectId, configVersion]);

  return useMemo(() => createLabels(configuration, t), [configuration, t]);
};
