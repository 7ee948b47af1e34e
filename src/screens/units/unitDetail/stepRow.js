import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import FileClock from 'lucide-react-native/icons/file-clock';
import { memo } from 'react';
import { View } from 'react-native';
import Touchable from '../../../components/buttons/touchable';
import Badge from '../../../components/feedback/badge';
import SyncBadge from '../../../components/feedback/syncBadge';
import PhotoStrip from '../../../components/photos/photoStrip';
import SignatureDrawing from '../../../components/signature/signatureDrawing';
import AppText from '../../../components/text/appText';
import InlineList from '../../../components/text/inlineList';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import StepNotes from './stepNotes';
import createStyles from './styles';
import { useStepText } from './useStepText';

const StepSummary = ({ transaction: { syncState, syncError, isVoided, isLateEntry }, text }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isUnsent = Boolean(syncState) && syncState !== 'sent';
  return (
    <View style={styles.summaryTexts}>
      <View style={styles.titleLine}>
        <AppText variant="label" style={[styles.title, isVoided && styles.struck]}>
          {text.title}
        </AppText>
        <View style={styles.quantities}>
          {text.originalQuantityText && (
            <AppText
              variant="caption"
              color="mutedText"
              aria-label={t('units.step.originally', { quantity: text.originalQuantityText })}
              style={styles.struck}
            >
              {text.originalQuantityText}
            </AppText>
          )}
          {text.quantityText && (
            <AppText variant="label" style={isVoided && styles.struck}>
              {text.quantityText}
            </AppText>
          )}
        </View>
      </View>
      {(isUnsent || isVoided || isLateEntry) && (
        <View style={styles.badges}>
          {isUnsent && <SyncBadge syncState={syncState} syncError={syncError} />}
          {isVoided && <Badge tone="neutral" icon={CircleSlash} label={t('units.step.voided')} />}
          {isLateEntry && (
            <Badge tone="neutral" icon={FileClock} label={t('units.step.lateEntry')} />
          )}
        </View>
      )}
      <InlineList parts={[text.locationName, text.time, text.authorName]} />
      <View style={styles.entries}>
        {text.entries.map(({ key, label, value }) => (
          <AppText
            key={key}
            variant="caption"
            color="mutedText"
            numberOfLines={3}
            style={styles.entry}
          >
            {`${label} `}
            <AppText variant="captionStrong">{value}</AppText>
          </AppText>
        ))}
      </View>
    </View>
  );
};

/**
 * One transaction on the chain's timeline. A press on its summary opens its details.
 * @param {{ step: import('./chainSteps').ChainStep, chainUnitId: string,
 *   onOpen: (stepId: string) => void }} props
 */
const StepRow = ({ step, chainUnitId, onOpen }) => {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const { transaction } = step;
  const text = useStepText(transaction);

  return (
    <View style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.disc, { backgroundColor: tones[step.tone].color }]}>
          <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
            {step.number}
          </AppText>
        </View>
        {!step.isLast && <View style={styles.line} />}
      </View>
      <View style={styles.stepContent}>
        <Touchable style={styles.summary} onPress={() => onOpen(step.id)}>
          <StepSummary transaction={transaction} text={text} />
          <ChevronRight size={18} color={colors.mutedText} style={styles.chevron} />
        </Touchable>
        {transaction.photoIds?.length > 0 && (
          <PhotoStrip key={step.id} photoIds={transaction.photoIds} />
        )}
        {text.signatures.map(({ key, label, signature }) => (
          <View key={key} style={styles.signature}>
            <SignatureDrawing signature={signature} style={styles.signatureDrawing} />
            <AppText variant="caption" color="mutedText" style={styles.signatureText}>
              {`${label}\n`}
              <AppText variant="captionStrong">{signature.signerName}</AppText>
            </AppText>
          </View>
        ))}
        <StepNotes step={step} chainUnitId={chainUnitId} text={text} />
      </View>
    </View>
  );
};

export default memo(StepRow);
