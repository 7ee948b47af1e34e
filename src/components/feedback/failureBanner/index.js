import { useTranslation } from '../../../translations';
import Banner from '../banner';

const CODES_WITH_OWN_ADVICE = ['corrupt', 'photoLost', 'alreadyRecorded'];

/**
 * Why an item failed, in the user's language and then in the server's own words.
 * @param {{ syncError: { code: string, reason?: string } }} props
 */
const FailureBanner = ({ syncError }) => {
  const { t, translateError } = useTranslation();
  const { code, reason } = syncError;
  const title = translateError(syncError);
  const sentences = CODES_WITH_OWN_ADVICE.includes(code)
    ? [t(`queue.item.advice.${code}`)]
    : [
        reason && reason !== title && t('queue.item.serverReason', { reason }),
        t('queue.item.advice.rejected'),
      ];

  return <Banner tone="danger" title={title} message={sentences.filter(Boolean).join('\n')} />;
};

export default FailureBanner;
