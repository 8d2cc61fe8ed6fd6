import {parseDaySessionId} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';
import type {Change} from '../../../store/outboxItem';
import {describeEntry} from '../../common/recordStyles';

/** Says what the user did, such as `Expense · Fuel` or `Customer edited`. */
export function describeChange(
  t: TFunction,
  change: Change,
  formatDate: (date: string) => string,
): string {
  switch (change.entityType) {
    case 'daySession':
      return t('sync.change.daySession', {
        date: formatDate(change.payload.date),
      });
    case 'submission':
      return t('sync.change.submission', {
        date: formatDate(parseDaySessionId(change.payload.daySessionId).date),
      });
    case 'assignments':
      return t('sync.change.assignments', {date: formatDate(change.entityId)});
    case 'entry':
      return describeEntry(t, change.payload);
    case 'expense':
      return t('sync.change.expense', {
        category: t(`domain.expenseCategory.${change.payload.category}`),
      });
    case 'cashMovement':
      return t(`domain.cashMovementKind.${change.payload.kind}`);
    case 'void':
      return t(`sync.change.void.${change.payload.recordType}`);
    case 'customerPin':
      return t('sync.change.customerPin');
    default:
      return t(`sync.change.${change.entityType}.${change.payload.operation}`);
  }
}
