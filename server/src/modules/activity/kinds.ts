import type {LoggedEvent} from './loggedEvent';
import type {Activity} from './schemas';

type Kind = Activity['kind'];
type EventKey = `${LoggedEvent['entityType']}.${LoggedEvent['action']}`;

function getStaffUpdateKind({before, after}: LoggedEvent): Kind {
  if (before.active === after.active) {
    return 'staff_updated';
  }
  return after.active ? 'staff_reactivated' : 'staff_deactivated';
}

function getAssignmentKind({after}: LoggedEvent): Kind {
  return after.agentId ? 'line_assigned' : 'line_unassigned';
}

const KINDS: Partial<Record<EventKey, Kind | ((event: LoggedEvent) => Kind)>> =
  {
    'business.create': 'business_created',
    'business.update': ({before}) =>
      before.deletionRequestedAt ? 'deletion_cancelled' : 'business_updated',
    'business.delete': 'deletion_requested',
    'subscription.create': 'renewal_requested',
    'staff.create': 'staff_invited',
    'staff.update': getStaffUpdateKind,
    'staff.delete': 'account_deleted',
    'line.create': 'line_created',
    'line.update': 'line_updated',
    'line.delete': 'line_deleted',
    'assignment.create': getAssignmentKind,
    'assignment.update': getAssignmentKind,
    'customer.create': 'customer_created',
    'customer.update': 'customer_updated',
    'customer.delete': 'customer_deleted',
    'loanAccount.create': 'loan_created',
    'loanAccount.update': 'loan_updated',
    'loanAccount.delete': 'loan_deleted',
    'adjustment.create': ({after}) =>
      after.kind === 'discount' ? 'loan_discounted' : 'loan_written_off',
    'import.create': 'book_imported',
    'entry.void': 'entry_voided',
    'entry.check': 'entry_checked',
    'expense.void': 'expense_voided',
    'cashMovement.void': 'cash_movement_voided',
    'submission.create': 'close_submitted',
    'submission.approve': 'close_approved',
    'submission.reject': 'close_rejected',
  };

export function getActivityKind(event: LoggedEvent): Kind {
  if (event.errorCode) {
    return event.action === 'refuse_void' ? 'void_refused' : 'record_refused';
  }
  const kind = KINDS[`${event.entityType}.${event.action}`] ?? 'other';
  return typeof kind === 'function' ? kind(event) : kind;
}
