import { FlashList } from '@shopify/flash-list';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/buttons/button';
import Banner from '../../../components/feedback/banner';
import EmptyState from '../../../components/feedback/emptyState';
import BatchEntry from '../../../components/forms/batchEntry';
import BatchRow from '../../../components/forms/batchRow';
import BatchRowSheet from '../../../components/forms/batchRowSheet';
import { describeBreaches } from '../../../components/forms/breachText';
import ExceptionSheet from '../../../components/forms/exceptionSheet';
import FormStatus from '../../../components/forms/formStatus';
import SaveButton from '../../../components/forms/saveButton';
import { useErrorText } from '../../../components/inputs/fieldsForm/errorText';
import Screen from '../../../components/layout/screen';
import SectionBand from '../../../components/lists/sectionBand';
import { getCommonQuantityUnit } from '../../../domain';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { totalQuantities } from './rowResults';
import createStyles from './styles';
import { useBatchRows } from './useBatchRows';

// The newest scan is inserted at the top and must come into view.
const SCROLL_POSITION = { disabled: true };

const RowList = ({ results, txType, onEdit, onRemove }) => {
  const { t, formatQuantity } = useTranslation();
  const getErrorText = useErrorText();
  if (results.length === 0) {
    return (
      <EmptyState icon={Layers} title={t('batch.emptyTitle')} message={t('batch.emptyMessage')} />
    );
  }

  const getMessage = ({ status, error, blocks, warnings }) => {
    if (status === 'checking') return t('batch.checking');
    if (status === 'ready') return t('batch.ready');
    return getErrorText(error) ?? describeBreaches(status === 'blocked' ? blocks : warnings, t);
  };

  const renderRow = ({ item: result }) => {
    const { row, quantity, unitType, unitTypeOptions } = result;
    const hasOwnQuantity = row.quantityInput.trim() !== '' && quantity !== null && unitType;
    return (
      <BatchRow
        unitId={row.unitId}
        status={result.status}
        message={getMessage(result)}
        ownQuantity={hasOwnQuantity ? formatQuantity(quantity, unitType.quantityUnit) : undefined}
        onEdit={txType.quantityField || unitTypeOptions.length > 1 ? onEdit : undefined}
        onRemove={onRemove}
      />
    );
  };

  return (
    <FlashList
      data={[...results].reverse()}
      keyExtractor={({ row }) => row.unitId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_POSITION}
      renderItem={renderRow}
    />
  );
};

/**
 * The second step of a batch: continuous scanning, each unit's rule result, and Save all.
 * @param {{ batch: ReturnType<typeof import('./controller').useBatchCapture>,
 *   header: import('react').ReactNode }} props
 */
const ScanStep = ({ batch, header }) => {
  const styles = useStyles(createStyles);
  const { t, formatQuantity } = useTranslation();
  const { editor, sharedQuantity } = batch;
  const { form, txType, configuration, submission } = editor;
  const { results, refusal, refreshUnits, ...rows } = useBatchRows(editor);
  const [editedUnitId, setEditedUnitId] = useState(null);
  const [isExceptionOpen, setIsExceptionOpen] = useState(false);

  const goodResults = results.filter(({ status }) => status !== 'blocked');
  const summary = [
    t('batch.unitCount', { count: goodResults.length }),
    ...totalQuantities(goodResults).map((total) =>
      formatQuantity(total.quantity, total.quantityUnit),
    ),
  ].join(', ');
  const quantityUnit = getCommonQuantityUnit(
    results.map(({ unitType }) => unitType).filter(Boolean),
  );
  const isQuantityShared =
    sharedQuantity !== null &&
    quantityUnit &&
    results.every(({ quantity }) => quantity === sharedQuantity);
  const bandTitle = [
    t('batch.scannedCount', { count: results.length }),
    isQuantityShared &&
      t('batch.quantityEach', { quantity: formatQuantity(sharedQuantity, quantityUnit) }),
  ];
  // An exception is a separate action, so it is offered once the good rows are saved.
  const isExceptionOffered =
    goodResults.length === 0 && results.some(({ error, canOverride }) => !error && canOverride);

  return (
    <Screen
      header={header}
      footer={
        <>
          <FormStatus editor={editor} />
          {isExceptionOffered ? (
            <SaveButton
              editor={editor}
              variant="danger"
              label={t('capture.exception.action')}
              onPress={() => setIsExceptionOpen(true)}
            />
          ) : (
            <SaveButton
              editor={editor}
              label={
                goodResults.length > 0
                  ? t('batch.saveAllWithSummary', { summary })
                  : t('batch.saveAll')
              }
              isDisabled={results.length === 0}
              onPress={() => batch.saveAll({ refreshUnits })}
            />
          )}
        </>
      }
    >
      <View style={[styles.content, submission.isBusy && styles.locked]}>
        <BatchEntry
          editor={editor}
          isPaused={editedUnitId !== null || isExceptionOpen || batch.isLeaving}
          onCode={rows.addCode}
        />
        {refusal && <Banner isFullWidth tone="warning" icon={Copy} message={refusal} />}
        <SectionBand
          title={bandTitle.filter(Boolean).join(' · ')}
          right={
            <Button
              variant="text"
              label={t('batch.editValues')}
              style={styles.editValues}
              onPress={batch.editValues}
            />
          }
        />
        <RowList
          results={results}
          txType={txType}
          onEdit={setEditedUnitId}
          onRemove={rows.removeRow}
        />
      </View>
      {editedUnitId && (
        <BatchRowSheet
          editor={editor}
          initialRow={form.rows.find(({ unitId }) => unitId === editedUnitId)}
          knownUnit={rows.knownUnits.get(editedUnitId)}
          onClose={(row) => {
            setEditedUnitId(null);
            rows.replaceRow(row);
          }}
        />
      )}
      <ExceptionSheet
        isVisible={isExceptionOpen}
        commonReasons={configuration.project.overrideReasons}
        onSubmit={(overrideReason) => batch.saveAll({ refreshUnits, overrideReason })}
        onClose={() => setIsExceptionOpen(false)}
      />
    </Screen>
  );
};

export default ScanStep;
