import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import Touchable from '../../../components/buttons/touchable';
import Card from '../../../components/cards/card';
import RoundIcon from '../../../components/lists/roundIcon';
import PhotoStrip from '../../../components/photos/photoStrip';
import AppText from '../../../components/text/appText';
import InlineList from '../../../components/text/inlineList';
import { getTransactionIcon } from '../../../constants/icons';
import { ROUTES } from '../../../constants/routes';
import { findById } from '../../../domain';
import { useLabels } from '../../../hooks/useLabels';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import createStyles from './styles';

const PHOTO_SIZE = 56;

/**
 * The transaction of an anomaly, with its photos. It opens the unit's chain.
 * @param {{ transaction: import('../../../api/schema').components['schemas']['Transaction'] }} props
 */
const TransactionCard = ({ transaction }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { t, formatDateTime, formatDistance, formatQuantity } = useTranslation();
  const labels = useLabels(transaction.configVersion);
  const { unitId, txTypeId, quantity, gpsAccuracyM, photoIds } = transaction;
  const txType = findById(labels.configuration.txTypes, txTypeId);

  const recordParts = [
    labels.getTxTypeName(txTypeId),
    typeof quantity === 'number' && formatQuantity(quantity, transaction.quantityUnit),
    transaction.userName,
  ];
  const positionParts = [
    formatDateTime(transaction.effectiveAt),
    typeof gpsAccuracyM === 'number' &&
      t('units.gpsAccuracy', { accuracy: formatDistance(gpsAccuracyM) }),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.cardRow}>
        {photoIds.length === 1 && <PhotoStrip photoIds={photoIds} size={PHOTO_SIZE} />}
        <Touchable
          style={styles.link}
          onPress={() => navigation.navigate(ROUTES.UNIT_DETAIL, { unitId })}
        >
          {photoIds.length !== 1 && <RoundIcon icon={getTransactionIcon(txType)} />}
          <View style={styles.linkTexts}>
            <AppText variant="unitId">{unitId}</AppText>
            <InlineList parts={recordParts} />
            <InlineList parts={[labels.getLocationName(transaction.locationId)]} />
            <InlineList parts={positionParts} />
          </View>
          <ChevronRight size={20} color={colors.primary} />
        </Touchable>
      </View>
      {photoIds.length > 1 && <PhotoStrip photoIds={photoIds} size={PHOTO_SIZE} />}
    </Card>
  );
};

export default TransactionCard;
