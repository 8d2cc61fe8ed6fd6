import type {TFunction} from 'i18next';
import type {Schemas} from '../../../api/types';

export function getLoanTitle(
  t: TFunction,
  {accountNumber}: Schemas['LoanAccount'],
): string {
  return accountNumber
    ? t('loans.numberedTitle', {accountNumber})
    : t('loans.title');
}
