import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Layers from 'lucide-react-native/icons/layers';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import Banner from '../../../components/feedback/banner';
import EmptyState from '../../../components/feedback/emptyState';
import DraftList from '../../../components/forms/draftList';
import TransactionForm from '../../../components/forms/transactionForm';
import TxTypeChips from '../../../components/forms/txTypeChips';
import Header from '../../../components/headers/header';
import SyncIndicator from '../../../components/headers/syncIndicator';
import Screen from '../../../components/layout/screen';
import ConfirmSheet from '../../../components/modals/confirmSheet';
import { ROUTES } from '../../../constants/routes';
import { useStoredForm } from '../../../hooks/useStoredForm';
import { selectLocation, selectProject } from '../../../redux';
import { useTranslation } from '../../../translations';
import { useCapture } from './controller';

// Below this width in unscaled points, a labelled Batch button would take a line from the form.
const MIN_WIDTH_FOR_BATCH_LABEL = 300;

// "Load out" reads "Save load out", but an acronym keeps its capitals.
const toMidSentenceCase = (name) =>
  name.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());

const LocationHeader = ({ location, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useSelector(selectProject);
  return (
    <Header
      title={location.name}
      subtitle={`${project.name} · ${t(`locationKinds.${location.kind}`)}`}
      titleActionLabel={t('capture.changeLocation')}
      right={<SyncIndicator />}
      onTitlePress={() => navigation.navigate(ROUTES.LOCATIONS)}
    >
      {children}
    </Header>
  );
};

const CaptureForm = ({ formState }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const capture = useCapture(formState);
  const { editor, ticketDispatch, batchRowCount } = capture;
  const { txType, location, submission } = editor;

  return (
    <>
      <TransactionForm
        editor={editor}
        saveLabel={t('capture.save', { type: toMidSentenceCase(txType.name) })}
        header={
          <LocationHeader location={location}>
            <TxTypeChips editor={editor} />
          </LocationHeader>
        }
        notices={
          <>
            {ticketDispatch && (
              <Banner
                tone="success"
                icon={QrCode}
                title={t('capture.ticket.show', { unitId: ticketDispatch.unitId })}
                onPress={() =>
                  navigation.navigate(ROUTES.TICKET, { transactionId: ticketDispatch.id })
                }
              />
            )}
            <DraftList
              forms={capture.drafts}
              locationId={location.id}
              onResume={capture.resumeForm}
            />
          </>
        }
        actions={
          capture.hasContent && (
            <ButtonRow>
              <Button
                variant="text"
                icon={CirclePause}
                label={t('capture.hold.action')}
                onPress={capture.holdForm}
              />
              <Button
                variant="text"
                icon={Eraser}
                label={t('capture.clear.action')}
                onPress={() => capture.setIsClearing(true)}
              />
            </ButtonRow>
          )
        }
        secondaryButton={
          <Button
            variant="secondary"
            icon={Layers}
            label={
              batchRowCount > 0
                ? t('capture.batchWithCount', { count: batchRowCount })
                : t('capture.batch')
            }
            isIconOnly={
              submission.status === 'locating' || width / fontScale < MIN_WIDTH_FOR_BATCH_LABEL
            }
            isDisabled={submission.isBusy}
            onPress={() => navigation.navigate(ROUTES.BATCH_CAPTURE, { txTypeId: txType.id })}
          />
        }
        onSaved={capture.handleSaved}
      />
      <ConfirmSheet
        isDestructive
        isVisible={capture.isClearing}
        title={t('capture.clear.title')}
        message={t('capture.clear.message')}
        confirmLabel={t('capture.clear.confirm')}
        onConfirm={capture.clearForm}
        onClose={() => capture.setIsClearing(false)}
      />
    </>
  );
};

const LocationCapture = ({ location }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formState = useStoredForm({ mode: 'single', locationId: location.id });
  if (formState.form.txTypeId) return <CaptureForm formState={formState} />;

  return (
    <Screen header={<LocationHeader location={location} />}>
      <EmptyState
        icon={ClipboardX}
        title={t('capture.noTypes.title')}
        message={t('capture.noTypes.message')}
        actionLabel={t('capture.changeLocation')}
        onAction={() => navigation.navigate(ROUTES.LOCATIONS)}
      />
    </Screen>
  );
};

/** Records one unit at a time at the chosen location. Each location has its own open form. */
const CaptureScreen = () => {
  const location = useSelector(selectLocation);
  return location && <LocationCapture key={location.id} location={location} />;
};

export default CaptureScreen;
