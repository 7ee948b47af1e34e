import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { SIGNATURE_WIDTH } from '../../../domain';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import AppText from '../../text/appText';
import SignatureDrawing from '../signatureDrawing';
import { extendStroke, isSignatureFull, startStroke, toPoint } from './strokes';
import createStyles from './styles';

/**
 * A box to sign in with a finger. Keep it outside scroll views, which take the touch on iOS.
 * @param {{ signerName: string, strokes: number[][],
 *   setStrokes: (update: (strokes: number[][]) => number[][]) => void }} props
 */
const SignaturePad = ({ signerName, strokes, setStrokes }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [width, setWidth] = useState(SIGNATURE_WIDTH);

  const addPoint = (updateStrokes, { nativeEvent }) => {
    const point = toPoint(nativeEvent, width);
    setStrokes((current) => updateStrokes(current, point));
  };

  return (
    <View>
      <View
        role="group"
        aria-label={t('capture.signature.pad')}
        style={styles.pad}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => addPoint(startStroke, event)}
        onResponderMove={(event) => addPoint(extendStroke, event)}
        onResponderRelease={Keyboard.dismiss}
      >
        <SignatureDrawing signature={{ signerName, strokes }} />
      </View>
      <AppText variant="caption" color="mutedText" style={styles.hint}>
        {isSignatureFull(strokes) ? t('capture.signature.full') : t('capture.signature.pad')}
      </AppText>
    </View>
  );
};

export default SignaturePad;
