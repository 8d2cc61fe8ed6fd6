import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {selectIsOffline} from '../../../features/sync/selectors';
import {selectSyncSummary} from '../../../features/sync/selectSyncSummary';
import {useAppSelector} from '../../../store/hooks';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {Banner, Column, IconTile, Row, SummaryCard, Text} from '../../ui';

/** How much is unsent, and why the last run ended early. */
export const SyncOverview: FC = () => {
  const {t} = useTranslation();
  const {status, itemCount} = useAppSelector(selectSyncSummary, shallowEqual);
  const isOffline = useAppSelector(selectIsOffline);
  const runError = useAppSelector(state => state.sync.runError);
  return (
    <>
      {itemCount > 0 && (
        <SummaryCard>
          <Row gap="md">
            <IconTile {...SYNC_STATUS_STYLES[status]} size="large" />
            <Column isFlexible>
              <Text variant="heading">
                {t(
                  status === 'failed'
                    ? 'sync.failedCount'
                    : 'sync.pendingCount',
                  {count: itemCount},
                )}
              </Text>
              <Text variant="caption" tone="secondary">
                {t(
                  status === 'failed'
                    ? 'sync.failedMessage'
                    : 'sync.pendingMessage',
                )}
              </Text>
            </Column>
          </Row>
        </SummaryCard>
      )}
      {isOffline && (
        <Banner
          {...SYNC_STATUS_STYLES.offline}
          message={t('sync.offlineMessage')}
        />
      )}
      {!isOffline && runError && (
        <Banner
          tone="warning"
          message={t([`errors.${runError}`, 'errors.unexpected'])}
        />
      )}
    </>
  );
};
