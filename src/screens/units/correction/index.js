import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../../components/buttons/button';
import Card from '../../../components/cards/card';
import TransactionValues from '../../../components/cards/transactionValues';
import Banner from '../../../components/feedback/banner';
import Header from '../../../components/headers/header';
import FieldError from '../../../components/inputs/fieldError';
import FieldsForm from '../../../components/inputs/fieldsForm';
import TextField from '../../../components/inputs/textField';
import Screen from '../../../components/layout/screen';
import DetailRow from '../../../components/lists/detailRow';
import DiscardGuard from '../../../components/modals/discardGuard';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { useCorrectionController } from './controller';
import createStyles from './styles';

const AmendedValues = ({ controller }) => {
  const { t, formatQuantity } = useTranslation();
  const { transaction, txType, labels, focus, draft, quantity, errors } = controller;
  const quantityUnit = labels.getQuantityUnit(transaction.unitTypeId);
  return (
    <>
      <FieldsForm
        txType={txType}
        quantityUnit={quantityUnit}
        inputs={draft.inputs}
        errors={errors.fields}
        focus={focus}
        onChange={controller.changeInput}
      />
      <View ref={focus.getAnchorRef('values')}>
        {quantity !== null && txType.deductionFields?.length > 0 && (
          <DetailRow label={t('transaction.net')} value={formatQuantity(quantity, quantityUnit)} />
        )}
        {errors.values && (
          <FieldError message={t(`units.correction.errors.${errors.values.code}`)} />
        )}
      </View>
    </>
  );
};

const VoidedValues = ({ controller: { transaction, labels } }) => {
  const { t, formatDateTime } = useTranslation();
  return (
    <Card>
      <DetailRow
        label={t('queue.item.location')}
        value={labels.getLocationName(transaction.locationId)}
      />
      <DetailRow label={t('queue.item.time')} value={formatDateTime(transaction.effectiveAt)} />
      <TransactionValues configuration={labels.configuration} transaction={transaction} />
    </Card>
  );
};

/** Corrects the values of a sent transaction, or voids it. */
const CorrectionScreen = () => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t, translateError } = useTranslation();
  const controller = useCorrectionController();
  const { kind, transaction, labels, focus, draft, errors, requestError } = controller;
  const { scrollRef, contentRef, getAnchorRef } = focus;

  return (
    <Screen
      isScrollable
      isPadded={false}
      scrollRef={scrollRef}
      header={
        <Header
          title={t(`units.correction.${kind}.title`)}
          subtitle={`${transaction.unitId} · ${labels.getTxTypeName(transaction.txTypeId)}`}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t(`units.correction.${kind}.submit`)}
          variant={kind === 'void' ? 'danger' : 'primary'}
          isLoading={controller.isSaving}
          onPress={controller.submitCorrection}
        />
      }
    >
      <View ref={contentRef} style={styles.content}>
        {requestError ? (
          <Banner
            tone="danger"
            title={t('units.correction.failed')}
            message={translateError(requestError)}
          />
        ) : (
          <Banner message={t(`units.correction.${kind}.hint`)} />
        )}
        {kind === 'amend' ? (
          <AmendedValues controller={controller} />
        ) : (
          <VoidedValues controller={controller} />
        )}
        <View ref={getAnchorRef('reason')}>
          <TextField
            multiline
            label={t('units.correction.reason')}
            placeholder={t(`units.correction.${kind}.placeholder`)}
            value={draft.reason}
            error={errors.reason && t(`units.correction.errors.${errors.reason.code}`)}
            onChangeText={controller.changeReason}
          />
        </View>
      </View>
      <DiscardGuard hasUnsavedInput={controller.hasUnsavedInput} />
    </Screen>
  );
};

export default CorrectionScreen;
