import { useMemo } from 'react';
import SiteMap from '../../../components/map/siteMap';
import { useLabels } from '../../../hooks/useLabels';

/**
 * The positions of a chain's steps and their sites. Voided steps are left out.
 * @param {{ steps: import('./chainSteps').ChainStep[] }} props
 */
const ChainMap = ({ steps }) => {
  const { locations } = useLabels().configuration;
  const mapProps = useMemo(() => {
    const validSteps = steps.filter(({ transaction }) => !transaction.isVoided);
    const locationIds = new Set(validSteps.map(({ transaction }) => transaction.locationId));
    return {
      points: validSteps
        .filter(({ transaction }) => typeof transaction.lat === 'number')
        .map(({ transaction: { lat, lng }, number, tone }) => ({
          lat,
          lng,
          label: String(number),
          tone,
        })),
      sites: locations.filter(({ id }) => locationIds.has(id)),
    };
  }, [steps, locations]);

  return <SiteMap {...mapProps} />;
};

export default ChainMap;
