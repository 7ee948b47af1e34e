import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Chip from '../../buttons/chip';
import AppText from '../../text/appText';
import FieldError from '../fieldError';
import createStyles from './styles';

/**
 * A yes/no question that starts unanswered. A tap on the chosen answer withdraws it.
 * @param {{ label: string, value?: boolean | null, error?: string,
 *   onChange: (value: boolean | null) => void }} props
 */
const YesNoField = ({ label, value, error, onChange }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  const renderAnswer = (answer, answerLabel) => (
    <Chip
      isOutlined
      role="radio"
      aria-label={t('capture.fields.answer', { label, answer: answerLabel })}
      label={answerLabel}
      icon={value === answer ? Check : undefined}
      isSelected={value === answer}
      onPress={() => onChange(value === answer ? null : answer)}
    />
  );

  return (
    <View>
      <View style={styles.row}>
        <AppText color={error ? 'danger' : 'text'} style={styles.label}>
          {label}
        </AppText>
        <View role="radiogroup" aria-label={label} style={styles.answers}>
          {renderAnswer(true, t('common.yes'))}
          {renderAnswer(false, t('common.no'))}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
};

export default YesNoField;
