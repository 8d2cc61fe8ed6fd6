import type {Reconciliation, ReconciliationStatus} from './queries';

export const STATUSES_BY_URGENCY: ReconciliationStatus[] = [
  'not_in_statement',
  'amount_differs',
  'no_entry',
  'matched',
];

export function getMostUrgentStatus({
  totals,
}: Reconciliation): ReconciliationStatus {
  return (
    STATUSES_BY_URGENCY.find(status => totals[status].count > 0) ?? 'matched'
  );
}
