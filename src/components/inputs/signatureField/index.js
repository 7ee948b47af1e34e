import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import ButtonRow from '../../buttons/buttonRow';
import Touchable from '../../buttons/touchable';
import BottomSheet from '../../modals/bottomSheet';
import SignatureDrawing from '../../signature/signatureDrawing';
import SignaturePad from '../../signature/signaturePad';
import AppText from '../../text/appText';
import FieldError from '../fieldError';
import InputFrame from '../inputFrame';
import TextField from '../textField';
import createStyles from './styles';

const SignatureSheet = ({ title, signature, onClose }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [signerName, setSignerName] = useState(signature?.signerName ?? '');
  const [strokes, setStrokes] = useState(signature?.strokes ?? []);
  const [isChecked, setIsChecked] = useState(false);
  const hasName = signerName.trim() !== '';
  const hasStrokes = strokes.length > 0;

  // Closing keeps an incomplete signature, which the form then reports.
  const closeSheet = () => onClose(hasName || hasStrokes ? { signerName, strokes } : null);

  return (
    <BottomSheet
      isVisible
      title={title}
      isScrollable={false}
      footer={
        <ButtonRow weights={[1, 3]}>
          <Button variant="secondary" label={t('common.clear')} onPress={() => setStrokes([])} />
          <Button
            label={t('common.done')}
            onPress={() => (hasName === hasStrokes ? closeSheet() : setIsChecked(true))}
          />
        </ButtonRow>
      }
      onClose={closeSheet}
    >
      <View style={styles.sheetContent}>
        <TextField
          label={t('capture.signature.signerName')}
          value={signerName}
          error={isChecked && !hasName && t('capture.errors.signerNameRequired')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setSignerName}
        />
        <View>
          <SignaturePad signerName={signerName} strokes={strokes} setStrokes={setStrokes} />
          <FieldError
            message={isChecked && !hasStrokes && t('capture.signature.strokesRequired')}
          />
        </View>
      </View>
    </BottomSheet>
  );
};

/**
 * A signature with its signer's name, entered in a sheet.
 * @param {{ label: string, value?: { signerName: string, strokes: number[][] } | null,
 *   error?: string, onChange: (value: object | null) => void }} props
 */
const SignatureField = ({ label, value, error, onChange }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = value?.signerName || t('capture.signature.prompt');

  return (
    <InputFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${text}`}
        style={styles.control}
        onPress={() => setIsOpen(true)}
      >
        <AppText color={value?.signerName ? 'text' : 'mutedText'} style={styles.text}>
          {text}
        </AppText>
        {value && <SignatureDrawing signature={value} style={styles.preview} />}
        <PenLine size={22} color={colors.text} />
      </Touchable>
      {isOpen && (
        <SignatureSheet
          title={label}
          signature={value}
          onClose={(signature) => {
            setIsOpen(false);
            onChange(signature);
          }}
        />
      )}
    </InputFrame>
  );
};

export default SignatureField;
