import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutboxItem} from '../../../store/outboxItem';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {Badge} from '../../ui';

/** Marks a row whose records have an edit that the server does not have. */
export const UnsyncedEditBadge: FC<{edit: OutboxItem}> = ({edit}) => {
  const {t} = useTranslation();
  return (
    <Badge
      {...SYNC_STATUS_STYLES[edit.syncState]}
      label={t(
        edit.syncState === 'failed'
          ? 'customers.changeNotSaved'
          : 'domain.syncState.pending',
      )}
    />
  );
};
