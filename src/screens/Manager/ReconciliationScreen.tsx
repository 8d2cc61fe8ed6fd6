import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {NextPageFooter} from '../../components/common/NextPageFooter';
import {QueryContent} from '../../components/common/QueryContent';
import {StatusBanners} from '../../components/common/StatusBanners';
import {UploadErrorBanner} from '../../components/common/UploadErrorBanner';
import {PastResultRow} from '../../components/Manager/reconciliation/PastResultRow';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  ScreenList,
  SectionHeader,
  StackHeader,
} from '../../components/ui';
import {
  useReconciliations,
  useStatementUpload,
} from '../../features/reconciliations/queries';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import type {AppScreenProps} from '../../navigation/types';

export const ReconciliationScreen: FC<AppScreenProps<'Reconciliation'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const readOnlyReason = useReadOnlyReason();
  const query = useReconciliations();
  const refreshProps = useSyncRefresh(query.refetch);
  const openResult = (reconciliationId: string) =>
    navigation.navigate('ReconciliationResult', {reconciliationId});
  const upload = useStatementUpload(openResult);

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('reconciliation.title')} />}
      footer={
        <>
          <UploadErrorBanner upload={upload} />
          <Button
            icon={FileUp}
            label={t(
              upload.isUploading
                ? 'reconciliation.checking'
                : 'reconciliation.chooseStatement',
            )}
            isLoading={upload.isUploading}
            disabledReason={readOnlyReason}
            onPress={upload.pickFile}
          />
        </>
      }>
      <ScreenList
        {...refreshProps}
        variant="grouped"
        data={query.data ?? []}
        keyExtractor={result => result.id}
        renderItem={({item}) => (
          <PastResultRow result={item} onPress={openResult} />
        )}
        onEndReached={query.loadNextPage}
        ListHeaderComponent={
          <>
            <StatusBanners />
            <QueryContent query={query}>
              {results =>
                results.length > 0 ? (
                  <SectionHeader title={t('reconciliation.pastResults')} />
                ) : (
                  <>
                    <EmptyState
                      icon={Landmark}
                      tone="info"
                      title={t('reconciliation.guideTitle')}
                      message={t('reconciliation.guideMessage')}
                    />
                    <Banner message={t('reconciliation.statementNotStored')} />
                  </>
                )
              }
            </QueryContent>
          </>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
      />
    </Screen>
  );
};
