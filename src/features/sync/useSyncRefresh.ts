import {useState} from 'react';
import {useWorkspace} from '../workspace/useWorkspace';

type RefreshProps = {isRefreshing: boolean; onRefresh: () => void};

/** Returns the pull-to-refresh props of a screen. A refresh syncs and calls `refetch`. */
export const useSyncRefresh = (
  refetch?: () => Promise<unknown>,
): RefreshProps => {
  const {requestSync} = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh() {
      setIsRefreshing(true);
      Promise.all([requestSync(), refetch?.()]).finally(() =>
        setIsRefreshing(false),
      );
    },
  };
};
