import UserPlus from 'lucide-react-native/icons/user-plus';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlanEditor} from '../../../features/assignments/usePlanEditor';
import {
  selectFailedItems,
  selectPendingItems,
} from '../../../features/outbox/selectors';
import {
  selectCurrentStaff,
  selectStaff,
} from '../../../features/records/cacheSelectors';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import type {OutboxItem} from '../../../store/outboxItem';
import {StatusBanners} from '../../common/StatusBanners';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {Banner} from '../../ui';

type Props = {editor: PlanEditor; onShowDate: (date: string) => void};

const isAssignment = (item: OutboxItem): boolean =>
  item.entityType === 'assignments';

/** Points out every change that the agents do not have yet, whatever its date. */
export const AssignBanners: FC<Props> = ({editor, onShowDate}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectBusinessDate);
  const isReadOnly = useReadOnlyReason() !== null;
  const hasFailed = useAppSelector(state =>
    selectFailedItems(state).some(isAssignment),
  );
  const isDelayed = useAppSelector(
    state =>
      state.sync.runError !== null &&
      selectPendingItems(state).some(isAssignment),
  );
  const isSoleOwner = useAppSelector(
    state =>
      selectCurrentStaff(state).role === 'owner' &&
      selectStaff(state).filter(member => member.active).length === 1,
  );

  return (
    <>
      <StatusBanners />
      {hasFailed && (
        <Banner
          {...SYNC_STATUS_STYLES.failed}
          message={t('assign.publishFailed')}
          action={{
            label: t('assign.showCause'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      )}
      {isDelayed && (
        <Banner
          {...SYNC_STATUS_STYLES.pending}
          message={t('assign.publishPending')}
        />
      )}
      {editor.changedDates
        .filter(date => date !== editor.date)
        .map(date => (
          <Banner
            key={date}
            tone="warning"
            message={t('assign.unpublishedDate', {date: formatDay(date)})}
            action={
              date < today
                ? {
                    label: t('sync.discard'),
                    onPress: () => editor.discardChanges(date),
                  }
                : {label: t('assign.showDate'), onPress: () => onShowDate(date)}
            }
          />
        ))}
      {isSoleOwner && !isReadOnly && (
        <Banner
          icon={UserPlus}
          message={t('assign.noAgents')}
          action={{
            label: t('assign.inviteAgent'),
            onPress: () => navigation.navigate('StaffForm'),
          }}
        />
      )}
    </>
  );
};
