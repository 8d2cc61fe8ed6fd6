import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {findCurrentSubmission} from '../../../features/review/dayRecords';
import {Banner} from '../../ui';

/** Explains each way in which the reconciliation differs from what the agent first recorded or saw. */
export const CloseNotices: FC<{close: Schemas['CloseDetail']}> = ({close}) => {
  const {t} = useTranslation();
  const {totals, currentTotals, originalOpeningCash} = close;
  const submission = findCurrentSubmission(close);
  const submittedCash = submission?.expectedCash ?? totals.expectedCash;
  return (
    <>
      {submission && submission.submittedBy !== close.agentId && (
        <Banner
          message={t('review.submittedForAgent', {
            name: submission.submittedByName,
          })}
        />
      )}
      {originalOpeningCash !== totals.openingCash && (
        <Banner
          tone="warning"
          message={t('review.openingRestated', {
            original: formatPaise(originalOpeningCash),
            restated: formatPaise(totals.openingCash),
          })}
        />
      )}
      {submittedCash !== totals.expectedCash && (
        <Banner
          tone="warning"
          message={t('review.submitterSaw', {
            amount: formatPaise(submittedCash),
          })}
        />
      )}
      {close.hasChangedTotals && (
        <Banner
          tone="warning"
          title={t('review.changedAfterApproval')}
          message={t('review.currentTotals', {
            cash: formatPaise(currentTotals.expectedCash),
            upi: formatPaise(currentTotals.expectedUpi),
          })}
        />
      )}
    </>
  );
};
