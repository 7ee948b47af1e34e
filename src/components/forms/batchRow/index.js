import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import ListRow from '../../lists/listRow';
import AppText from '../../text/appText';
import createStyles from './styles';

const APPEARANCES = {
  checking: { icon: Ellipsis, tone: 'neutral' },
  ready: { icon: CircleCheck, tone: 'success' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  blocked: { icon: Ban, tone: 'danger' },
};

/**
 * One unit of a batch with its rule result. Its props are primitives and stable functions, so a
 * new scan does not render the other rows.
 * @param {{ unitId: string, status: keyof typeof APPEARANCES, message: string,
 *   ownQuantity?: string, onEdit?: (unitId: string) => void,
 *   onRemove: (unitId: string) => void }} props
 */
const BatchRow = ({ unitId, status, message, ownQuantity, onEdit, onRemove }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          {...APPEARANCES[status]}
          isTitleUnitId
          title={unitId}
          subtitle={message}
          trailing={ownQuantity && <AppText variant="label">{ownQuantity}</AppText>}
          onPress={onEdit && (() => onEdit(unitId))}
        />
      </View>
      <View style={styles.remove}>
        <IconButton
          icon={X}
          color="mutedText"
          label={t('batch.remove', { unitId })}
          onPress={() => onRemove(unitId)}
        />
      </View>
    </View>
  );
};

export default memo(BatchRow);
