import {getOverdueAge, type OverdueAge} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {iterateLoanPositions} from './loanPositions';
import type {OverdueAccount, ReportFilter} from './schemas';

/** Lists the accounts that are overdue on `filter.to`, the longest overdue first. */
export async function listOverdueAccounts(
  context: StaffContext,
  filter: ReportFilter & {age?: OverdueAge},
): Promise<OverdueAccount[]> {
  const accounts: OverdueAccount[] = [];
  for await (const {account} of iterateLoanPositions(context, {
    ...filter,
    from: filter.to,
  })) {
    if (account && account.overdueAmount > 0) {
      accounts.push(account);
    }
  }
  return accounts
    .filter(
      ({daysPastDue}) =>
        !filter.age || getOverdueAge(daysPastDue) === filter.age,
    )
    .sort(
      (first, second) =>
        second.daysPastDue - first.daysPastDue ||
        second.overdueAmount - first.overdueAmount ||
        first.id.localeCompare(second.id),
    );
}
