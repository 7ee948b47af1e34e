import Ban from 'lucide-react-native/icons/ban';
import { View } from 'react-native';
import { getCommonQuantityUnit, getStatusLabel } from '../../../domain';
import { useIsViewportShort } from '../../../hooks/useIsViewportShort';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import ButtonRow from '../../buttons/buttonRow';
import Banner from '../../feedback/banner';
import ChoiceField from '../../inputs/choiceField';
import { useErrorText } from '../../inputs/fieldsForm/errorText';
import Screen from '../../layout/screen';
import { describeBreaches } from '../breachText';
import OverrideSheet from '../overrideSheet';
import FormBody from '../formBody';
import FormStatus from '../formStatus';
import IncomingUnits from '../incomingUnits';
import SaveButton from '../saveButton';
import UnitIdField from '../unitIdField';
import { useTransactionForm } from './controller';
import createStyles from './styles';

/**
 * The screen of a single-unit form. `notices` go above the unit ID, `actions` after the photos, and
 * `secondaryButton` beside Save.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor, saveLabel: string,
 *   onSaved: (transaction: object) => void, header: import('react').ReactNode,
 *   notices?: import('react').ReactNode, actions?: import('react').ReactNode,
 *   secondaryButton?: import('react').ReactNode }} props
 */
const TransactionForm = ({
  editor,
  saveLabel,
  onSaved,
  header,
  notices,
  actions,
  secondaryButton,
}) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const isViewportShort = useIsViewportShort();
  const controller = useTransactionForm(editor, onSaved);
  const { check, knownUnit, isIdValid, blocks, ruleWarnings } = controller;
  const { form, configuration, cameraPermission, focus, editForm } = editor;

  const errors = editor.getVisibleErrors(check.errors);
  const movableTypes = configuration.unitTypes.filter(({ isStockpile }) => !isStockpile);
  const quantityUnit = check.unitType?.quantityUnit ?? getCommonQuantityUnit(movableTypes);
  const idError = errors.unitId?.code === 'required' ? { code: 'unitIdRequired' } : errors.unitId;
  const status = knownUnit && getStatusLabel(configuration, knownUnit.status);

  return (
    <Screen
      isScrollable
      isPadded={false}
      scrollRef={focus.scrollRef}
      header={header}
      footer={
        <>
          <FormStatus editor={editor} quantity={check.quantity} quantityUnit={quantityUnit} />
          <ButtonRow weights={[1, 6]}>
            {!isViewportShort && secondaryButton}
            <SaveButton editor={editor} label={saveLabel} onPress={() => controller.submitForm()} />
          </ButtonRow>
        </>
      }
    >
      <FormBody editor={editor} errors={errors} quantityUnit={quantityUnit} actions={actions}>
        {notices}
        <View ref={focus.getAnchorRef('unitId')} style={styles.unit}>
          <UnitIdField
            ref={focus.getInputRef('unitId')}
            acceptsTickets
            label={t('capture.unitId')}
            scanLabel={t('capture.scan')}
            value={form.unitId}
            error={!isIdValid && getErrorText(idError)}
            hint={[check.unitType?.name, status].filter(Boolean).join(' · ')}
            unitTypes={configuration.unitTypes}
            newIdUnitTypes={movableTypes}
            isValid={isIdValid && blocks.length === 0}
            isCameraRefused={cameraPermission.isRefused}
            onChangeText={(unitId) => editForm({ unitId, unitTypeId: null }, 'unitId')}
            onCode={controller.enterCode}
          />
          {check.unitTypeOptions.length > 1 && (
            <ChoiceField
              label={t('capture.unitType')}
              options={check.unitTypeOptions.map(({ id, name }) => ({ value: id, label: name }))}
              value={form.unitTypeId}
              error={getErrorText(idError)}
              onChange={(unitTypeId) => editForm({ unitTypeId })}
            />
          )}
          {!isIdValid && !form.replacesId && (
            <IncomingUnits
              editor={editor}
              onSelect={({ id, unitTypeId }) => controller.enterCode(id, { unitTypeId })}
            />
          )}
          {blocks.length > 0 && (
            <Banner
              tone="danger"
              icon={Ban}
              message={describeBreaches(blocks, t)}
              actionLabel={t('capture.exception.action')}
              onAction={check.canOverride ? controller.openOverride : undefined}
            />
          )}
          {ruleWarnings.length > 0 && (
            <Banner tone="warning" message={describeBreaches(ruleWarnings, t)} />
          )}
        </View>
      </FormBody>
      <OverrideSheet
        key={form.id}
        isVisible={controller.isOverrideOpen}
        commonReasons={configuration.project.overrideReasons}
        onSubmit={controller.submitForm}
        onClose={controller.closeOverride}
      />
    </Screen>
  );
};

export default TransactionForm;
