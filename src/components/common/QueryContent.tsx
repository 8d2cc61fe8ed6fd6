import type {UseQueryResult} from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../api/errors';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {Banner, ErrorState, SkeletonList} from '../ui';

type Props<Data> = {
  query: Pick<
    UseQueryResult<Data>,
    'data' | 'error' | 'isFetching' | 'dataUpdatedAt' | 'errorUpdatedAt'
  > & {refetch(): unknown};
  /** Shown during the first load. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders an online read in each state: loading, failed, loaded, and loaded but no longer current. */
export const QueryContent = <Data,>({
  query,
  skeleton = <SkeletonList />,
  children,
}: Props<Data>): ReactNode => {
  const {t} = useTranslation();
  const {formatRelativeTime} = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const {data, error} = query;
  const icon = getErrorCode(error) === 'network_error' ? WifiOff : undefined;

  if (data === undefined) {
    return error ? (
      <ErrorState
        icon={icon}
        message={getErrorMessage(error)}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    ) : (
      skeleton
    );
  }
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon={icon}
          message={t('sync.staleData', {
            age: formatRelativeTime(query.dataUpdatedAt, query.errorUpdatedAt),
          })}
        />
      )}
      {children(data)}
    </>
  );
};
