import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Pencil from 'lucide-react-native/icons/pencil';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import Card from '../../../components/cards/card';
import TransactionValues from '../../../components/cards/transactionValues';
import DetailRow from '../../../components/lists/detailRow';
import PositionRow from '../../../components/lists/positionRow';
import BottomSheet from '../../../components/modals/bottomSheet';
import AppText from '../../../components/text/appText';
import { ROUTES } from '../../../constants/routes';
import { canCorrectTransaction } from '../../../domain';
import { useNow } from '../../../hooks/useNow';
import { selectProject, selectUser } from '../../../redux';
import { useTranslation } from '../../../translations';
import { useStepText } from './useStepText';

const CorrectionButtons = ({ transaction, canAmend, onClose }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const openCorrection = (kind) => {
    onClose();
    navigation.navigate(ROUTES.CORRECTION, { transaction, kind });
  };
  return (
    <ButtonRow>
      <Button
        variant="danger"
        icon={CircleSlash}
        label={t('units.correction.void.action')}
        onPress={() => openCorrection('void')}
      />
      {canAmend && (
        <Button
          icon={Pencil}
          label={t('units.correction.amend.action')}
          onPress={() => openCorrection('amend')}
        />
      )}
    </ButtonRow>
  );
};

/**
 * Everything recorded in one step, with its original values if it was corrected.
 * @param {{ step: import('./chainSteps').ChainStep, onClose: () => void }} props
 */
const StepSheet = ({ step: { transaction, number }, onClose }) => {
  const { t, formatDateTime } = useTranslation();
  const user = useSelector(selectUser);
  const project = useSelector(selectProject);
  const now = useNow();
  const { configuration, txType, title, locationName, time, authorName } = useStepText(transaction);
  const { receivedAt, originalValues, syncState } = transaction;
  const canCorrect = !syncState && canCorrectTransaction({ user, project, transaction, now });
  // A form built from another configuration version would drop the values that it has no field for.
  const canAmend =
    configuration.project.configVersion === transaction.configVersion && txType?.fields.length > 0;

  return (
    <BottomSheet
      isVisible
      title={`${number} · ${title}`}
      onClose={onClose}
      footer={
        canCorrect && (
          <CorrectionButtons transaction={transaction} canAmend={canAmend} onClose={onClose} />
        )
      }
    >
      <TransactionValues configuration={configuration} transaction={transaction} />
      {originalValues && (
        <Card>
          <AppText role="heading" variant="label">
            {t('units.step.originalValues')}
          </AppText>
          <TransactionValues
            configuration={configuration}
            transaction={{ ...transaction, values: originalValues }}
          />
        </Card>
      )}
      <Card>
        <DetailRow label={t('queue.item.location')} value={locationName} />
        <DetailRow label={t('queue.item.time')} value={time} />
        <DetailRow label={t('units.step.author')} value={authorName} />
        <PositionRow transaction={transaction} />
        {receivedAt && (
          <DetailRow label={t('units.step.receivedAt')} value={formatDateTime(receivedAt)} />
        )}
      </Card>
    </BottomSheet>
  );
};

export default StepSheet;
