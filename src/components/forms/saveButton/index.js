import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';

/**
 * A form's main action, which says so while it waits for GPS.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor, label: string }
 *   & import('react').ComponentProps<typeof Button>} props
 */
const SaveButton = ({ editor: { submission }, label, ...buttonProps }) => {
  const { t } = useTranslation();
  return (
    <Button
      {...buttonProps}
      label={submission.status === 'locating' ? t('capture.waitingForGps') : label}
      isLoading={submission.isBusy}
    />
  );
};

export default SaveButton;
