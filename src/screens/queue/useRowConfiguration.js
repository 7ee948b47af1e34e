import { useSelector } from 'react-redux';
import { findById } from '../../domain';
import { selectConfigurationVersion } from '../../redux';

/**
 * Resolves a queue row's references in the configuration version that it was captured under. A
 * corrupt row may have none.
 * @param {{ projectId: string | null, configVersion: number | null, txTypeId: string | null,
 *   unitTypeId: string | null, locationId: string | null }} row
 */
export const useRowConfiguration = (row) => {
  const configuration = useSelector((state) =>
    selectConfigurationVersion(state, row.projectId, row.configVersion),
  );
  return {
    configuration,
    txType: findById(configuration?.txTypes ?? [], row.txTypeId),
    unitType: findById(configuration?.unitTypes ?? [], row.unitTypeId),
  };
};
