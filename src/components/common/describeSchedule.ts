import type {LoanTerms} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';

export const describeSchedule = (
  t: TFunction,
  {scheduleType, intervalDays}: LoanTerms,
): string =>
  scheduleType === 'instalment' && intervalDays
    ? t('domain.intervalDays', {count: intervalDays})
    : t(`domain.scheduleType.${scheduleType}`);
