import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from '../../../translations';
import Banner from '../banner';

const ICONS = { camera: CameraOff, location: MapPinOff };

/**
 * Explains a refused permission and links to the system settings. Renders nothing otherwise.
 * @param {{ name: 'camera' | 'location', message: string, isBlocking?: boolean,
 *   permission: { isRefused: boolean, openSettings: () => void } }} props
 */
const PermissionBanner = ({ name, permission, message, isBlocking = false }) => {
  const { t } = useTranslation();
  if (!permission.isRefused) return null;

  return (
    <Banner
      tone={isBlocking ? 'danger' : 'warning'}
      icon={ICONS[name]}
      message={message}
      actionLabel={t('common.openSettings')}
      onAction={permission.openSettings}
    />
  );
};

export default PermissionBanner;
