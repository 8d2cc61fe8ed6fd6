import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DayRecord} from '../../../features/review/dayRecords';
import {translateReason} from '../../../locales/translateReason';
import {Badge} from '../../ui';

/** What happened to a record after it was saved. */
export const RecordNotes: FC<{record: DayRecord}> = ({record}) => {
  const {t} = useTranslation();
  const {voidReason, refusedVoidReason, changeAfterApproval} = record;
  const upiMatchStatus = record.type === 'entry' && record.upiMatchStatus;
  return (
    <>
      {changeAfterApproval && (
        <Badge
          tone="warning"
          label={t(`review.change.${changeAfterApproval}`)}
        />
      )}
      {voidReason ? (
        <Badge
          label={`${t('domain.voided')} · ${translateReason(t, voidReason)}`}
        />
      ) : null}
      {refusedVoidReason ? (
        <Badge
          tone="danger"
          label={t('review.refusedVoid', {
            reason: translateReason(t, refusedVoidReason),
          })}
        />
      ) : null}
      {upiMatchStatus && (
        <Badge
          tone={upiMatchStatus === 'matched' ? 'success' : 'danger'}
          label={t(`review.upiMatch.${upiMatchStatus}`)}
        />
      )}
      {record.type === 'entry' && record.isPhotoUploading && (
        <Badge label={t('review.photoUploading')} />
      )}
    </>
  );
};
