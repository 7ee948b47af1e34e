import LocateOff from 'lucide-react-native/icons/locate-off';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Banner from '../../feedback/banner';
import { layOutMap } from './layout';
import MapDrawing from './MapDrawing';
import createStyles from './styles';

const MAP_HEIGHT = 200;

/**
 * Recorded positions and the sites around them, drawn to scale with no map tiles.
 * @param {{ points: import('./layout').MapPoint[], sites: import('./layout').Site[],
 *   distanceLabel?: string }} props `points` are in chain order. With `distanceLabel`, a labelled
 *   line joins the first site and the first point.
 */
const SiteMap = ({ points, sites, distanceLabel }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutWidth();
  const size = useMemo(() => ({ width, height: MAP_HEIGHT }), [width]);
  const layout = useMemo(
    () => (points.length > 0 ? layOutMap({ points, sites, distanceLabel, size }) : null),
    [points, sites, distanceLabel, size],
  );
  if (!layout) {
    return <Banner isFullWidth tone="neutral" icon={LocateOff} message={t('units.map.empty')} />;
  }

  const siteNames = sites.map(({ name }) => name).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('units.map.description', { count: points.length, siteNames })}
      style={styles.map}
      onLayout={onLayout}
    >
      <MapDrawing layout={layout} size={size} />
    </View>
  );
};

export default SiteMap;
