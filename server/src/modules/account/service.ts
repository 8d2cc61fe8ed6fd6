import type {Language} from '@dinavaravu/domain';
import {and, eq} from 'drizzle-orm';
import type {AccountContext, StaffContext} from '../../context';
import {staffRepository} from '../../db/repositories';
import {auditLog, staff, type StaffRow} from '../../db/schema';
import {revokeStaffTokens, revokeToken} from '../auth/tokens';
import {deleteUnusedAuthUser} from '../auth/users';
import {assertHasActiveOwner} from '../staff/service';
import {redactStaffCopies} from './redactStaffCopies';

export function setStaffLanguage(
  context: StaffContext,
  lang: Language,
): StaffRow {
  return context.staff.lang === lang
    ? context.staff
    : staffRepository.updateRow(context, context.staff.id, {lang});
}

/** The row and its name stay, because the business's money records refer to them. */
function eraseMembership(
  accountContext: AccountContext,
  member: StaffRow,
): void {
  const context = {...accountContext, business: {id: member.businessId}};
  staffRepository.updateRow(context, member.id, {
    authUserId: null,
    phone: null,
    active: false,
    deactivatedAt: member.deactivatedAt ?? context.now,
  });
  assertHasActiveOwner(context);
  revokeStaffTokens(context, member);
  redactStaffCopies(context, member);
  context.db
    .insert(auditLog)
    .values({
      businessId: member.businessId,
      staffId: member.id,
      entityType: 'staff',
      entityId: member.id,
      action: 'delete',
      createdAt: context.now,
    })
    .run();
}

/**
 * A bound token erases its own membership. An unbound token erases the deactivated ones, to which
 * their person can no longer sign in.
 */
export function deleteAccount(context: AccountContext): void {
  const {authUserId, businessId} = context.token;
  const memberships = context.db
    .select()
    .from(staff)
    .where(
      and(
        eq(staff.authUserId, authUserId),
        businessId ? eq(staff.businessId, businessId) : eq(staff.active, false),
      ),
    )
    .all();
  memberships.forEach(member => eraseMembership(context, member));
  revokeToken(context);
  deleteUnusedAuthUser(context.db, authUserId);
}
