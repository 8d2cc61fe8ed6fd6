import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {selectAssignedLines} from '../../../features/route/routeSelectors';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppSelector} from '../../../store/hooks';
import {Button, EmptyState} from '../../ui';

export const EmptyRoute: FC<{isCompact?: boolean}> = ({isCompact}) => {
  const {t} = useTranslation();
  const {isRefreshing, onRefresh} = useSyncRefresh();
  const cause = useAppSelector(state =>
    selectAssignedLines(state).length > 0 ? 'noLoans' : 'noLines',
  );
  return (
    <EmptyState
      isCompact={isCompact}
      icon={RouteOff}
      title={t(`route.${cause}Title`)}
      message={t(`route.${cause}Message`)}>
      <Button
        variant="outline"
        icon={RefreshCw}
        label={t('route.checkAgain')}
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  );
};
