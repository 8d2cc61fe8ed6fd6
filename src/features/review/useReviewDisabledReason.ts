import {canReviewDay} from '@dinavaravu/domain';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentStaff} from '../records/cacheSelectors';
import {useReadOnlyReason} from '../sync/useReadOnlyReason';

/** Returns why the signed-in manager cannot review the records of `agentId`, or null. */
export const useReviewDisabledReason = (agentId: string): string | null => {
  const {t} = useTranslation();
  const readOnlyReason = useReadOnlyReason();
  const reviewer = useAppSelector(selectCurrentStaff);
  return canReviewDay(reviewer, agentId)
    ? readOnlyReason
    : t('errors.own_close');
};
