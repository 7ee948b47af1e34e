import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/button';
import TxTypeChips from '../../../components/forms/txTypeChips';
import Header from '../../../components/headers/header';
import SyncIndicator from '../../../components/headers/syncIndicator';
import BottomSheet from '../../../components/modals/bottomSheet';
import AppText from '../../../components/text/appText';
import { useStoredForm } from '../../../hooks/useStoredForm';
import { selectLocation } from '../../../redux';
import { useTranslation } from '../../../translations';
import { useBatchCapture } from './controller';
import ScanStep from './scanStep';
import ValuesStep from './valuesStep';

const BatchForm = ({ formState }) => {
  const { t } = useTranslation();
  const batch = useBatchCapture(formState);
  const { editor, isEditingValues } = batch;

  const header = (
    <Header
      title={isEditingValues ? t('batch.valuesTitle') : editor.txType.name}
      subtitle={t('batch.subtitle', { location: editor.location.name })}
      right={<SyncIndicator />}
      onClose={batch.closeBatch}
    >
      {isEditingValues && <TxTypeChips editor={editor} />}
    </Header>
  );

  return (
    <>
      {isEditingValues ? (
        <ValuesStep batch={batch} header={header} />
      ) : (
        <ScanStep key={editor.form.id} batch={batch} header={header} />
      )}
      <BottomSheet
        isVisible={batch.isLeaving}
        title={t('batch.leave.title')}
        footer={
          <>
            <Button label={t('batch.leave.keep')} onPress={batch.keepBatch} />
            <Button
              variant="danger"
              label={t('batch.leave.discard')}
              onPress={batch.discardBatch}
            />
          </>
        }
        onClose={batch.cancelLeaving}
      >
        <AppText color="mutedText">{t('batch.leave.message')}</AppText>
      </BottomSheet>
    </>
  );
};

const LocationBatch = ({ locationId, initialTxTypeId }) => {
  const formState = useStoredForm({ mode: 'batch', locationId, initialTxTypeId });
  const navigation = useNavigation();
  const hasTxType = formState.form.txTypeId !== null;
  // A new configuration can take away the location's last type; Capture explains that.
  useEffect(() => {
    if (!hasTxType) navigation.goBack();
  }, [hasTxType, navigation]);
  return hasTxType && <BatchForm formState={formState} />;
};

/**
 * Records many units with shared values. An unfinished batch of the location is resumed.
 * @param {{ route: { params?: { txTypeId: string } } }} props
 */
const BatchCaptureScreen = ({ route }) => {
  const location = useSelector(selectLocation);
  return (
    location && (
      <LocationBatch
        key={location.id}
        locationId={location.id}
        initialTxTypeId={route.params?.txTypeId}
      />
    )
  );
};

export default BatchCaptureScreen;
