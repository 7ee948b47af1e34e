import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/feedback/emptyState';
import FailureBanner from '../../../components/feedback/failureBanner';
import SkeletonList from '../../../components/feedback/skeletonList';
import TransactionForm from '../../../components/forms/transactionForm';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import DiscardGuard from '../../../components/modals/discardGuard';
import { selectQueueRow } from '../../../redux';
import { useTranslation } from '../../../translations';
import { useEditForm, useEditTransaction } from './controller';

const EditForm = ({ initialForm, onBack }) => {
  const { t } = useTranslation();
  const { editor, ...controller } = useEditTransaction(initialForm);
  const syncError = useSelector(
    (state) => selectQueueRow(state, initialForm.replacesId)?.syncError,
  );

  return (
    <>
      <TransactionForm
        editor={editor}
        saveLabel={t('capture.saveChanges')}
        header={
          <Header
            title={editor.txType.name}
            subtitle={t('capture.edit.subtitle', { location: editor.location.name })}
            onBack={onBack}
          />
        }
        notices={syncError && <FailureBanner syncError={syncError} />}
        onSaved={controller.handleSaved}
      />
      <DiscardGuard
        hasUnsavedInput={controller.hasUnsavedInput}
        title={t('capture.edit.discardTitle')}
        message={t('capture.edit.discardMessage')}
        confirmLabel={t('capture.edit.discard')}
      />
    </>
  );
};

/**
 * Corrects a queue item that the server rejected. It keeps its time, position and location.
 * @param {{ route: { params: { transactionId: string } }, navigation: object }} props
 */
const EditTransactionScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { form, error } = useEditForm(route.params.transactionId);
  const goBack = () => navigation.goBack();
  if (form) return <EditForm initialForm={form} onBack={goBack} />;

  return (
    <Screen header={<Header title={t('capture.edit.title')} onBack={goBack} />}>
      {error ? (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={
            error.code === 'typeRemoved'
              ? t('capture.edit.typeRemoved')
              : t('capture.edit.notEditable')
          }
          message={t('capture.edit.notEditableMessage')}
          actionLabel={t('common.back')}
          onAction={goBack}
        />
      ) : (
        <SkeletonList rowCount={4} />
      )}
    </Screen>
  );
};

export default EditTransactionScreen;
