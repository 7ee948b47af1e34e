import { useTranslation } from '../../../translations';
import DarkModal from '../../modals/darkModal';
import Scanner from '../scanner';

/**
 * A full-screen scanner, visible while mounted.
 * @param {{ onScan: (code: string) => void, onClose: () => void,
 *   isCodeAccepted?: (code: string) => boolean }} props
 */
const ScannerModal = ({ onScan, onClose, isCodeAccepted }) => {
  const { t } = useTranslation();
  return (
    <DarkModal title={t('capture.scanner.title')} onClose={onClose}>
      <Scanner hint={t('capture.scanner.hint')} isCodeAccepted={isCodeAccepted} onScan={onScan} />
    </DarkModal>
  );
};

export default ScannerModal;
