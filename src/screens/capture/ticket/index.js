import Printer from 'lucide-react-native/icons/printer';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useWindowDimensions, View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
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

const MAX_CODE_SIZE = 264;

const Ticket = ({ row, onBack }) => {
  const styles = useStyles(createStyles);
  const { colors, spacing } = useTheme();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { code, details, isPrinting, printTicket } = useTicket(row);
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
        <QrCode
          value={code}
          size={Math.min(MAX_CODE_SIZE, width - spacing(21))}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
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
        icon={QrCodeIcon}
        title={t('capture.ticket.unavailable')}
        message={t('capture.ticket.unavailableMessage')}
        actionLabel={t('common.back')}
        onAction={goBack}
      />
    </Screen>
  );
};

export default TicketScreen;
