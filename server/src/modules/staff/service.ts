import {hasActiveOwner} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {staffRepository} from '../../db/repositories';
import type {StaffRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';
import {ApiError} from '../../errors';
import {createAuditedWriter} from '../audit/auditedWriter';
import {haveTokensExpired, revokeStaffTokens} from '../auth/tokens';
import {
  assertValidPhone,
  deleteUnusedAuthUser,
  ensureAuthUser,
} from '../auth/users';
import type {StaffInput, StaffPatch} from './schemas';

const staffWriter = createAuditedWriter(staffRepository, 'staff');

/** Returns the user id for a `phone` that no staff member of this business has yet. */
function claimPhone(context: StaffContext, phone: string): string {
  assertValidPhone(phone);
  if (
    staffRepository.listRows(context).some(member => member.phone === phone)
  ) {
    throw new ApiError(
      'phone_in_use',
      'phone belongs to another staff member of this business.',
    );
  }
  return ensureAuthUser(context, phone);
}

export function assertHasActiveOwner(context: BusinessContext): void {
  if (!hasActiveOwner(staffRepository.listRows(context))) {
    throw new ApiError(
      'last_owner',
      'The business must keep one active owner.',
    );
  }
}

export function assertAssignable(context: StaffContext, staffId: string): void {
  if (!staffRepository.getById(context, staffId).active) {
    throw new ApiError(
      'staff_inactive',
      `Staff member ${staffId} is deactivated.`,
    );
  }
}

export function patchStaff(
  context: StaffContext,
  id: string,
  patch: StaffPatch,
): StaffRow {
  const member = staffRepository.getById(context, id);
  if (patch.active && !(patch.phone ?? member.phone)) {
    throw new ApiError(
      'invalid_phone',
      `Staff member ${id} deleted their account, so reactivation requires phone.`,
    );
  }
  const values: Partial<StaffRow> = {...patch};
  if (patch.phone && patch.phone !== member.phone) {
    values.authUserId = claimPhone(context, patch.phone);
  }
  if (patch.active !== undefined && patch.active !== member.active) {
    values.deactivatedAt = patch.active ? null : context.now;
  }
  // Reactivation must not revive expired tokens, and a new number must not inherit any.
  if (values.authUserId || haveTokensExpired(context, member)) {
    revokeStaffTokens(context, member);
  }
  const changedMember = staffWriter.changeRow(context, member, values);
  assertHasActiveOwner(context);
  if (values.authUserId && member.authUserId) {
    deleteUnusedAuthUser(context.db, member.authUserId);
  }
  return changedMember;
}

export function putStaff(
  context: StaffContext,
  id: string,
  input: StaffInput,
): StaffRow {
  if (staffRepository.findById(context, id)) {
    return patchStaff(context, id, input);
  }
  return staffWriter.createRow(context, {
    ...input,
    id,
    authUserId: claimPhone(context, input.phone),
    active: true,
    lang: context.business.defaultLang,
  });
}
