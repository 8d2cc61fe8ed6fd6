import {parseDaySessionId} from '@dinavaravu/domain';
import {type FC, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../api/errors';
import {QueryContent} from '../../components/common/QueryContent';
import {CashBreakdown} from '../../components/Manager/review/CashBreakdown';
import {CloseNotices} from '../../components/Manager/review/CloseNotices';
import {CloseSummary} from '../../components/Manager/review/CloseSummary';
import {DayHeader} from '../../components/Manager/review/DayHeader';
import {DayList} from '../../components/Manager/review/DayList';
import {DayNotOpened} from '../../components/Manager/review/DayNotOpened';
import {RecordSheet} from '../../components/Manager/review/RecordSheet';
import {ReviewActions} from '../../components/Manager/review/ReviewActions';
import {SubmitForAgentSheet} from '../../components/Manager/review/SubmitForAgentSheet';
import {Button, Screen, SkeletonList} from '../../components/ui';
import {
  selectCurrentStaff,
  selectStaffById,
} from '../../features/records/cacheSelectors';
import {listDayRecords} from '../../features/review/dayRecords';
import {useCloseDetail} from '../../features/review/queries';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../features/sync/useSyncRefresh';
import type {AppScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const DayDetailScreen: FC<AppScreenProps<'DayDetail'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {daySessionId, recordId} = route.params;
  const {staffId, date} = parseDaySessionId(daySessionId);
  const query = useCloseDetail(daySessionId);
  const refreshProps = useSyncRefresh(query.refetch);
  const readOnlyReason = useReadOnlyReason();
  const today = useAppSelector(selectBusinessDate);
  const viewer = useAppSelector(selectCurrentStaff);
  const agent = useAppSelector(state => selectStaffById(state).get(staffId));
  const [isSubmitSheetOpen, setIsSubmitSheetOpen] = useState(false);
  const close = query.data;
  const isOwnDay = staffId === viewer.id;
  const record = close && listDayRecords(close).find(({id}) => id === recordId);

  const openOwnDay = (): void =>
    date === today
      ? navigation.navigate('AgentTabs')
      : navigation.navigate('EarlierDay', {daySessionId});

  const renderFooter = (): ReactNode => {
    if (close?.status === 'submitted') {
      return <ReviewActions close={close} />;
    }
    if (isOwnDay && query.isFetched && close?.status !== 'approved') {
      return <Button label={t('dashboard.ownDay')} onPress={openOwnDay} />;
    }
    return (
      close?.status === 'open' && (
        <Button
          variant="outline"
          label={t('review.submitForAgent')}
          disabledReason={readOnlyReason}
          onPress={() => setIsSubmitSheetOpen(true)}
        />
      )
    );
  };

  const reconciliation =
    getErrorCode(query.error) === 'unknown_day_session' ? (
      <DayNotOpened phone={isOwnDay ? null : agent?.phone} />
    ) : (
      <QueryContent query={query} skeleton={<SkeletonList hasSummary />}>
        {detail => (
          <>
            <CloseSummary close={detail} />
            <CloseNotices close={detail} />
            <CashBreakdown close={detail} />
          </>
        )}
      </QueryContent>
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <DayHeader
          name={close?.agentName ?? agent?.name ?? t('review.title')}
          date={date}
          close={close}
        />
      }
      footer={renderFooter()}>
      <DayList
        {...refreshProps}
        close={close}
        summary={reconciliation}
        onOpenRecord={id => navigation.setParams({recordId: id})}
      />
      {record && (
        <RecordSheet
          record={record}
          isVoidable={viewer.role === 'owner' && close.status === 'approved'}
          onClose={() => navigation.setParams({recordId: undefined})}
        />
      )}
      {close && isSubmitSheetOpen && (
        <SubmitForAgentSheet
          close={close}
          onClose={() => setIsSubmitSheetOpen(false)}
        />
      )}
    </Screen>
  );
};
