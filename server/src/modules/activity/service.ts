import {and, desc, eq, inArray} from 'drizzle-orm';
import {staffRepository} from '../../db/repositories';
import {auditLog, type AuditLogRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';
import {type Page, readPage} from '../../http/paging';
import {listDetails} from './details';
import {getActivityKind} from './kinds';
import {parseLoggedEvent} from './loggedEvent';
import {findSubjectName} from './names';
import type {Activity, ActivityCategory, ActivityQuery} from './schemas';

const ENTITY_TYPES: Record<ActivityCategory, AuditLogRow['entityType'][]> = {
  money: [
    'adjustment',
    'daySession',
    'entry',
    'expense',
    'cashMovement',
    'submission',
  ],
  customers: ['customer', 'loanAccount', 'import'],
  office: ['business', 'subscription', 'staff', 'line', 'assignment'],
};

function describeActivity(
  context: BusinessContext,
  row: AuditLogRow,
): Activity {
  const event = parseLoggedEvent(row);
  return {
    id: event.id,
    createdAt: event.createdAt,
    kind: getActivityKind(event),
    staffName: staffRepository.getById(context, event.staffId).name,
    subjectName: findSubjectName(context, event) ?? null,
    details: listDetails(context, event),
  };
}

export function listActivity(
  context: BusinessContext,
  {category, ...pageQuery}: ActivityQuery,
): Page<Activity> {
  return readPage(pageQuery, ({offset, limit}) =>
    context.db
      .select()
      .from(auditLog)
      .where(
        and(
          eq(auditLog.businessId, context.business.id),
          category && inArray(auditLog.entityType, ENTITY_TYPES[category]),
        ),
      )
      .orderBy(desc(auditLog.id))
      .limit(limit)
      .offset(offset)
      .all()
      .map(row => describeActivity(context, row)),
  );
}
