import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import QueryFallback from '../../../components/feedback/queryFallback';
import StaleBanner from '../../../components/feedback/staleBanner';
import Header from '../../../components/headers/header';
import Screen from '../../../components/layout/screen';
import PagedList from '../../../components/lists/pagedList';
import SectionBand from '../../../components/lists/sectionBand';
import DiscardGuard from '../../../components/modals/discardGuard';
import AppText from '../../../components/text/appText';
import { useAnomalyText } from '../../../hooks/useAnomalyText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import AnomalyRow from '../anomalyRow';
import { CommentField, ReviewButtons } from '../reviewControls';
import { useAnomalyGroupController } from './controller';
import createStyles from './styles';

const renderItem = ({ item }) => <AnomalyRow anomaly={item} />;

/** The anomalies of one kind, device and day. */
const AnomalyGroupScreen = () => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { t, formatFullDate } = useTranslation();
  const { getKindName } = useAnomalyText();
  const { query, anomalies, form, canReview } = useAnomalyGroupController();
  const [newest] = anomalies;

  const listHeader = newest && (
    <>
      {canReview && (
        <View style={styles.form}>
          <AppText color="mutedText">{t('anomalies.group.hint')}</AppText>
          <CommentField form={form} />
        </View>
      )}
      <SectionBand title={t('anomalies.group.count', { count: newest.groupCount })} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={newest ? getKindName(newest.kind) : t('tabs.anomalies')}
          subtitle={newest && formatFullDate(newest.occurredAt)}
          onBack={navigation.goBack}
        />
      }
      footer={
        canReview && (
          <ReviewButtons
            form={form}
            acknowledgeLabel={t('anomalies.group.acknowledge')}
            resolveLabel={t('anomalies.group.resolve')}
          />
        )
      }
    >
      {query.currentData ? (
        <>
          <StaleBanner query={query} />
          <PagedList
            query={query}
            data={anomalies}
            renderItem={renderItem}
            ListHeaderComponent={listHeader}
          />
        </>
      ) : (
        <QueryFallback query={query} offlineMessage={t('anomalies.offline')} />
      )}
      <DiscardGuard hasUnsavedInput={canReview && form.comment.trim() !== ''} />
    </Screen>
  );
};

export default AnomalyGroupScreen;
