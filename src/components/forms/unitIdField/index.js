import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { isTicket, matchUnitTypes } from '../../../domain';
import { generateUnitId } from '../../../redux';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import { showToast } from '../../feedback/toast';
import TextField from '../../inputs/textField';
import OptionSheet from '../../modals/optionSheet';
import ScannerModal from '../../scanner/scannerModal';
import AppText from '../../text/appText';
import createStyles from './styles';

// Below this width in unscaled points, the Scan button drops its label to leave room for the ID.
const MIN_WIDTH_FOR_LABEL = 350;

const NewIdButton = ({ unitTypes, onCreate }) => {
  const styles = useStyles(createStyles);
  const { t, translateError } = useTranslation();
  const dispatch = useDispatch();
  const [isChoosing, setIsChoosing] = useState(false);

  const createId = (unitTypeId) =>
    dispatch(generateUnitId(unitTypeId)).then(
      (unitId) => onCreate(unitId, unitTypeId),
      (error) => showToast({ tone: 'danger', title: translateError(error) }),
    );

  return (
    <>
      <Touchable
        style={styles.newId}
        onPress={() => (unitTypes.length === 1 ? createId(unitTypes[0].id) : setIsChoosing(true))}
      >
        <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
          {t('capture.newId')}
        </AppText>
      </Touchable>
      <OptionSheet
        isVisible={isChoosing}
        title={t('capture.unitType')}
        options={unitTypes.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={createId}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

/**
 * A unit ID that is typed, scanned or generated. `onCode` gets a finished code: a scan, a new ID
 * with its type, or the text at Enter, which is how a keyboard-wedge scanner ends.
 * @param {{ scanLabel: string, unitTypes: object[], newIdUnitTypes: object[], isValid: boolean,
 *   isCameraRefused: boolean, acceptsTickets?: boolean, value: string,
 *   onCode: (code: string, origin: { isFromKeyboard?: boolean, unitTypeId?: string }) => void }
 *   & import('react').ComponentProps<typeof TextField>} props
 */
const UnitIdField = ({
  scanLabel,
  unitTypes,
  newIdUnitTypes,
  isValid,
  isCameraRefused,
  acceptsTickets = false,
  onCode,
  ...inputProps
}) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [isScanning, setIsScanning] = useState(false);
  const prefixedTypes = newIdUnitTypes.filter(({ idPrefix }) => idPrefix);

  const renderAccessory = () => {
    if (isValid) return <CircleCheck size={22} color={colors.success} />;
    if (inputProps.value !== '' || prefixedTypes.length === 0) return null;
    return (
      <NewIdButton
        unitTypes={prefixedTypes}
        onCreate={(unitId, unitTypeId) => onCode(unitId, { unitTypeId })}
      />
    );
  };

  return (
    <View style={styles.row}>
      <TextField
        {...inputProps}
        isMonospace
        accessory={renderAccessory()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        containerStyle={styles.input}
        // The event's text, because a wedge scanner types faster than `value` updates.
        onSubmitEditing={({ nativeEvent }) => onCode(nativeEvent.text, { isFromKeyboard: true })}
      />
      <Touchable
        aria-label={scanLabel}
        isDisabled={isCameraRefused}
        style={styles.scan}
        onPress={() => setIsScanning(true)}
      >
        <ScanLine size={22} color={colors.onPrimary} />
        {width / fontScale >= MIN_WIDTH_FOR_LABEL && (
          <AppText variant="heading" color="onPrimary">
            {t('capture.scan')}
          </AppText>
        )}
      </Touchable>
      {isScanning && (
        <ScannerModal
          isCodeAccepted={(code) =>
            isTicket(code) ? acceptsTickets : matchUnitTypes(unitTypes, code).length > 0
          }
          onScan={(code) => {
            setIsScanning(false);
            onCode(code, {});
          }}
          onClose={() => setIsScanning(false)}
        />
      )}
    </View>
  );
};

export default UnitIdField;
