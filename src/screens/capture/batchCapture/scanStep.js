import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/buttons/button';
import Banner from '../../../components/feedback/banner';
import BatchEntry from '../../../components/forms/batchEntry';
import BatchRowSheet from '../../../components/forms/batchRowSheet';
import OverrideSheet from '../../../components/forms/overrideSheet';
import FormStatus from '../../../components/forms/formStatus';
import SaveButton from '../../../components/forms/saveButton';
import Screen from '../../../components/layout/screen';
import SectionBand from '../../../components/lists/sectionBand';
import { getCommonQuantityUnit } from '../../../domain';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import RowList from './rowList';
import { totalQuantities } from './rowResults';
import createStyles from './styles';
import { useBatchRows } from './useBatchRows';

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
  const [isOverrideOpen, setIsOverrideOpen] = useState(false);

  const savableResults = results.filter(({ status }) => status !== 'blocked');
  const summary = [
    t('batch.unitCount', { count: savableResults.length }),
    ...totalQuantities(savableResults).map((total) =>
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
  // An override is a separate action, so it is offered once the other rows are saved.
  const isOverrideOffered =
    savableResults.length === 0 && results.some(({ error, canOverride }) => !error && canOverride);

  return (
    <Screen
      header={header}
      footer={
        <>
          <FormStatus editor={editor} />
          {isOverrideOffered ? (
            <SaveButton
              editor={editor}
              variant="danger"
              label={t('capture.exception.action')}
              onPress={() => setIsOverrideOpen(true)}
            />
          ) : (
            <SaveButton
              editor={editor}
              label={
                savableResults.length > 0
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
          isPaused={editedUnitId !== null || isOverrideOpen || batch.isLeaving}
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
      <OverrideSheet
        isVisible={isOverrideOpen}
        commonReasons={configuration.project.overrideReasons}
        onSubmit={(overrideReason) => batch.saveAll({ refreshUnits, overrideReason })}
        onClose={() => setIsOverrideOpen(false)}
      />
    </Screen>
  );
};

export default ScanStep;
