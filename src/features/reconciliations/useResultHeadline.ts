import {useTranslation} from 'react-i18next';
import type {Reconciliation} from './queries';
import {getMostUrgentStatus} from './statuses';

/** Returns a function that states a result's most urgent finding: "3 entries not in the statement". */
export const useResultHeadline = (): ((result: Reconciliation) => string) => {
  const {t} = useTranslation();
  return result => {
    const status = getMostUrgentStatus(result);
    const {count} = result.totals[status];
    return count > 0
      ? t(`reconciliation.headline.${status}`, {count})
      : t('reconciliation.noUpi');
  };
};
