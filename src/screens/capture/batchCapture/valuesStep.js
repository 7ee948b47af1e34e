import ScanLine from 'lucide-react-native/icons/scan-line';
import Button from '../../../components/buttons/button';
import FormBody from '../../../components/forms/formBody';
import FormStatus from '../../../components/forms/formStatus';
import Screen from '../../../components/layout/screen';
import AppText from '../../../components/text/appText';
import { getCommonQuantityUnit } from '../../../domain';
import { useTranslation } from '../../../translations';

/**
 * The first step of a batch: the values and photos that all its units share.
 * @param {{ batch: ReturnType<typeof import('./controller').useBatchCapture>,
 *   header: import('react').ReactNode }} props
 */
const ValuesStep = ({ batch, header }) => {
  const { t } = useTranslation();
  const { editor } = batch;
  const quantityUnit = getCommonQuantityUnit(editor.configuration.unitTypes);

  return (
    <Screen
      isScrollable
      isPadded={false}
      scrollRef={editor.focus.scrollRef}
      header={header}
      footer={
        <>
          <FormStatus editor={editor} quantity={batch.sharedQuantity} quantityUnit={quantityUnit} />
          <Button
            icon={ScanLine}
            label={
              editor.form.rows.length > 0 ? t('batch.resumeScanning') : t('batch.startScanning')
            }
            onPress={batch.validateValues}
          />
        </>
      }
    >
      <FormBody
        editor={editor}
        errors={editor.getVisibleErrors(batch.sharedErrors)}
        quantityUnit={quantityUnit}
      >
        <AppText color="mutedText">{t('batch.valuesHint')}</AppText>
      </FormBody>
    </Screen>
  );
};

export default ValuesStep;
