import Keyboard from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { View } from 'react-native';
import { isTicket, matchUnitTypes } from '../../../domain';
import { useIsViewportShort } from '../../../hooks/useIsViewportShort';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import CameraButton from '../../camera/cameraButton';
import PermissionBanner from '../../feedback/permissionBanner';
import TextField from '../../inputs/textField';
import Scanner from '../../scanner/scanner';
import createStyles from './styles';

/**
 * Takes the IDs of a batch, from the camera or from an input that keeps its focus for a
 * keyboard-wedge scanner. The typed text is local, so typing does not render the list.
 * @param {{ editor: import('../../../hooks/useFormEditor').FormEditor, isPaused: boolean,
 *   onCode: (code: string) => void }} props
 */
const BatchEntry = ({ editor: { configuration, cameraPermission }, isPaused, onCode }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isViewportShort = useIsViewportShort();
  const [isTyping, setIsTyping] = useState(false);
  const [text, setText] = useState('');

  if (!isTyping && !cameraPermission.isRefused) {
    return (
      <Scanner
        isCompact
        hint={t('batch.scanHint')}
        isPaused={isPaused}
        isCodeAccepted={(code) =>
          isTicket(code) || matchUnitTypes(configuration.unitTypes, code).length > 0
        }
        controls={
          <CameraButton
            icon={Keyboard}
            label={t('batch.typeIds')}
            onPress={() => setIsTyping(true)}
          />
        }
        onScan={onCode}
      />
    );
  }

  const submitCode = (code) => {
    setText('');
    if (code.trim()) onCode(code);
  };

  return (
    <View style={styles.typing}>
      {!isViewportShort && (
        <PermissionBanner
          name="camera"
          permission={cameraPermission}
          message={t('capture.permissions.camera')}
        />
      )}
      <View style={styles.inputRow}>
        <TextField
          autoFocus
          isMonospace
          label={t('capture.unitId')}
          value={text}
          accessory={
            <IconButton
              icon={Plus}
              color="primary"
              label={t('batch.add')}
              onPress={() => submitCode(text)}
            />
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          containerStyle={styles.input}
          onChangeText={setText}
          onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
        />
        {!cameraPermission.isRefused && (
          <IconButton
            icon={ScanLine}
            color="onPrimary"
            label={t('batch.useCamera')}
            style={styles.cameraButton}
            onPress={() => setIsTyping(false)}
          />
        )}
      </View>
    </View>
  );
};

export default BatchEntry;
