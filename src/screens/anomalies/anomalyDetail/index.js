import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import QueryFallback from '../../../components/feedback/queryFallback';
import StaleBanner from '../../../components/feedback/staleBanner';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import DiscardGuard from '../../../components/modals/discardGuard';
import { useAnomalyText } from '../../../hooks/useAnomalyText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { CommentField, ReviewButtons } from '../reviewControls';
import AnomalyFacts from './anomalyFacts';
import AnomalyHistory from './anomalyHistory';
import AnomalyMap from './anomalyMap';
import { useAnomalyDetailController } from './controller';
import createStyles from './styles';
import TransactionCard from './transactionCard';

/** One anomaly with its evidence, and the form that acknowledges or resolves it. */
const AnomalyDetailScreen = () => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { query, detail, form, hasComment, canReview } = useAnomalyDetailController();
  const { describeFact } = useAnomalyText(detail?.transaction.configVersion);

  if (!detail) {
    return (
      <Screen header={<Header title={t('anomalies.kinds.unknown')} onBack={navigation.goBack} />}>
        <QueryFallback query={query} offlineMessage={t('anomalies.offline')} />
      </Screen>
    );
  }

  const { anomaly, transaction, history } = detail;
  const { severity, status } = anomaly;
  return (
    <Screen
      isScrollable
      isPadded={false}
      header={
        <Header
          title={describeFact(anomaly)}
          subtitle={`${t(`anomalies.severities.${severity}`)} · ${t(`anomalies.statuses.${status}`)}`}
          onBack={navigation.goBack}
        />
      }
      footer={
        canReview && (
          <ReviewButtons
            form={form}
            acknowledgeLabel={t(
              status === 'acknowledged'
                ? 'anomalies.review.addComment'
                : 'anomalies.review.acknowledge',
            )}
            resolveLabel={t('anomalies.review.resolve')}
          />
        )
      }
    >
      <StaleBanner query={query} />
      <AnomalyMap anomaly={anomaly} transaction={transaction} />
      <View style={styles.content}>
        <AnomalyFacts detail={detail} />
        <TransactionCard transaction={transaction} />
        {canReview && <CommentField form={form} />}
        <AnomalyHistory history={history} />
      </View>
      <DiscardGuard hasUnsavedInput={hasComment} />
    </Screen>
  );
};

export default AnomalyDetailScreen;
