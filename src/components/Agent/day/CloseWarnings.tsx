import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectFailedRecordCount,
  selectNotDueCount,
  selectUnvisitedCount,
} from '../../../features/day/closeSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {useAppSelector} from '../../../store/hooks';
import {ListCard, ListRow} from '../../ui';

/** What the reviewer will see besides the cash. Neither blocks the close. */
export const CloseWarnings: FC<{daySessionId: string}> = ({daySessionId}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unvisitedCount = useAppSelector(
    state => selectUnvisitedCount(state, daySessionId) ?? 0,
  );
  const notDueCount = useFocusedSelector(selectNotDueCount);
  const failedCount = useAppSelector(state =>
    selectFailedRecordCount(state, daySessionId),
  );
  if (unvisitedCount + failedCount === 0) {
    return null;
  }
  return (
    <ListCard>
      {failedCount > 0 && (
        <ListRow
          icon={CloudAlert}
          tone="danger"
          title={t('day.failedRecords', {count: failedCount})}
          subtitle={t('day.failedRecordsHint')}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {unvisitedCount > 0 && (
        <ListRow
          icon={Users}
          tone={unvisitedCount > notDueCount ? 'warning' : 'neutral'}
          title={t('day.unvisited', {count: unvisitedCount})}
          subtitle={
            notDueCount > 0
              ? t('day.unvisitedNotDue', {notDueCount})
              : t('day.unvisitedHint')
          }
          onPress={() => navigation.navigate('AgentTabs', {screen: 'Route'})}
        />
      )}
    </ListCard>
  );
};
