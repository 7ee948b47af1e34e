import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import Chip from '../../../components/buttons/chip';
import ChipRow from '../../../components/buttons/chipRow';
import FieldError from '../../../components/inputs/fieldError';
import BottomSheet from '../../../components/modals/bottomSheet';
import AppText from '../../../components/text/appText';
import { useServices } from '../../../context/services';
import {
  formatLocalDate,
  MAX_RANGE_YEARS,
  RANGE_PRESETS,
  validateDateRange,
} from '../../../domain';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

const CustomRange = ({ range, today, onChange }) => {
  const styles = useStyles(createStyles);
  const { DatePicker } = useServices();
  const { t, locale, formatFullDate } = useTranslation();
  const [editedBound, setEditedBound] = useState('from');
  const errorCode = validateDateRange(range);

  return (
    <View style={styles.customRange}>
      <ButtonRow>
        {['from', 'to'].map((bound) => (
          <Chip
            key={bound}
            isOutlined
            role="radio"
            label={t(`dashboard.range.${bound}`, { date: formatFullDate(parseISO(range[bound])) })}
            isSelected={bound === editedBound}
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </ButtonRow>
      {errorCode && (
        <FieldError message={t(`dashboard.range.${errorCode}`, { max: MAX_RANGE_YEARS })} />
      )}
      <View style={styles.picker}>
        <DatePicker
          date={parseISO(range[editedBound])}
          maximumDate={parseISO(today)}
          locale={locale}
          onDateChange={(date) => onChange({ ...range, [editedBound]: formatLocalDate(date) })}
        />
      </View>
    </View>
  );
};

/**
 * Picks a preset at one tap, or a first and a last date. It is visible while mounted.
 * @param {{ preset?: string, range: import('../../../domain').DateRange, today: string,
 *   timeZone: string, onChoose: (choice: import('./controller').RangeChoice) => void,
 *   onClose: () => void }} props
 */
const RangeSheet = ({ preset, range, today, timeZone, onChoose, onClose }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [customRange, setCustomRange] = useState(preset ? null : range);

  const presetChips = RANGE_PRESETS.map((name) => (
    <Chip
      key={name}
      isOutlined
      role="radio"
      label={t(`dashboard.presets.${name}`)}
      isSelected={!customRange && name === preset}
      onPress={() => onChoose({ preset: name })}
    />
  ));
  const customChip = (
    <Chip
      key="custom"
      isOutlined
      role="radio"
      label={t('dashboard.range.custom')}
      isSelected={Boolean(customRange)}
      onPress={() => setCustomRange(customRange ?? range)}
    />
  );

  return (
    <BottomSheet
      isVisible
      title={t('dashboard.range.title')}
      onClose={onClose}
      footer={
        customRange && (
          <Button
            label={t('dashboard.range.apply')}
            isDisabled={validateDateRange(customRange) !== null}
            onPress={() => onChoose(customRange)}
          />
        )
      }
    >
      {customRange ? (
        <>
          {/* One line of presets leaves room for the picker on a small phone. */}
          <ChipRow role="radiogroup">{[customChip, ...presetChips]}</ChipRow>
          <CustomRange range={customRange} today={today} onChange={setCustomRange} />
        </>
      ) : (
        <View role="radiogroup" style={styles.presets}>
          {[...presetChips, customChip]}
        </View>
      )}
      <AppText variant="caption" color="mutedText">
        {t('dashboard.range.timeZone', { city: timeZone.split('/').at(-1).replaceAll('_', ' ') })}
      </AppText>
    </BottomSheet>
  );
};

export default RangeSheet;
