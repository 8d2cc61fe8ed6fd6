import {type FC, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryContent} from '../../components/common/QueryContent';
import {ResultList} from '../../components/Manager/reconciliation/ResultList';
import {Screen, SkeletonList, StackHeader} from '../../components/ui';
import {useReconciliation} from '../../features/reconciliations/queries';
import {useDateFormat} from '../../hooks/useDateFormat';
import type {AppScreenProps} from '../../navigation/types';

export const ReconciliationResultScreen: FC<
  AppScreenProps<'ReconciliationResult'>
> = ({navigation, route}) => {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const query = useReconciliation(route.params.reconciliationId);
  const {data} = query;
  const subtitle =
    data && `${formatDateRange(data.fromDate, data.toDate)} · ${data.fileName}`;
  const openDay = useCallback(
    (daySessionId: string) => navigation.navigate('DayDetail', {daySessionId}),
    [navigation],
  );
  return (
    <Screen
      isScrollable={!data}
      header={
        <StackHeader
          title={t('reconciliation.resultTitle')}
          subtitle={subtitle}
        />
      }>
      <QueryContent query={query} skeleton={<SkeletonList hasSummary />}>
        {result => <ResultList result={result} onOpenDay={openDay} />}
      </QueryContent>
    </Screen>
  );
};
