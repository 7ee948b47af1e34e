import Hourglass from 'lucide-react-native/icons/hourglass';
import { useSelector } from 'react-redux';
import { selectSessionDaysLeft } from '../../../redux';
import { useTranslation } from '../../../translations';
import Banner from '../banner';

/** Warns during the last days of an offline session. */
const SessionBanner = () => {
  const { t } = useTranslation();
  const daysLeft = useSelector(selectSessionDaysLeft);
  if (daysLeft === null) return null;
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon={Hourglass}
      message={t('auth.sessionExpiring', { count: daysLeft })}
    />
  );
};

export default SessionBanner;
