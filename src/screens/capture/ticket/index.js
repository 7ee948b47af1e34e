import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';
import Button from '../../../components/buttons/button';
import Card from '../../../components/cards/card';
import EmptyState from '../../../components/feedback/emptyState';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import DetailRow from '../../../components/lists/detailRow';
import AppText from '../../../components/text/appText';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { selectQueueRow } from '../../../redux';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { useTicket } from './controller';
import createStyles from './styles';

const Ticket = ({ row, onBack }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { qrDrawing, details, isPrinting, printTicket } = useTicket(row);
  useKeepAwake();

  return (
    <Screen
      isScrollable
      header={
        <Header
          isTitleUnitId
          title={row.unitId}
          subtitle={t('capture.ticket.title')}
          onBack={onBack}
        />
      }
      footer={
        <Button
          icon={Printer}
          label={t('capture.ticket.print')}
          isLoading={isPrinting}
          onPress={printTicket}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('capture.ticket.codeLabel', { unitId: row.unitId })}
        style={styles.paper}
      >
        <Svg width="100%" height="100%" viewBox={qrDrawing.viewBox}>
          <Path d={qrDrawing.path} fill={colors.ink} />
        </Svg>
      </View>
      <AppText color="mutedText" style={styles.instructions}>
        {t('capture.ticket.instructions')}
      </AppText>
      <Card style={styles.details}>
        {details.map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </Card>
    </Screen>
  );
};

/**
 * The QR ticket of a dispatch in the queue, for the driver to photograph or the site to print.
 * @param {{ route: { params: { transactionId: string } }, navigation: object }} props
 */
const TicketScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const row = useSelector((state) => selectQueueRow(state, route.params.transactionId));
  const goBack = () => navigation.goBack();
  if (row && row.syncState !== 'failed') return <Ticket row={row} onBack={goBack} />;

  return (
    <Screen header={<Header title={t('capture.ticket.title')} onBack={goBack} />}>
      <EmptyState
        icon={QrCode}
        title={t('capture.ticket.unavailable')}
        message={t('capture.ticket.unavailableMessage')}
        actionLabel={t('common.back')}
        onAction={goBack}
      />
    </Screen>
  );
};

export default TicketScreen;
