import {isDeletionConfirmed} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import {ApiError} from '../../errors';
import {recordAuditEvent} from '../audit/service';
import type {Business} from '../businesses/schemas';
import {describeBusiness, updateBusiness} from '../businesses/service';

/** A repeated request changes nothing, so it does not postpone the purge. */
function setDeletionRequested(
  context: StaffContext,
  isRequested: boolean,
): Business {
  const {business: before, now, today} = context;
  if (Boolean(before.deletionRequestedAt) === isRequested) {
    return describeBusiness(before, today);
  }
  const after = updateBusiness(context, {
    deletionRequestedAt: isRequested ? now : null,
  });
  recordAuditEvent(context, {
    entityType: 'business',
    entityId: after.id,
    action: isRequested ? 'delete' : 'update',
    before,
    after,
  });
  return describeBusiness(after, today);
}

export function requestBusinessDeletion(
  context: StaffContext,
  businessName: string,
): Business {
  if (!isDeletionConfirmed(businessName, context.business.name)) {
    throw new ApiError(
      'invalid_request',
      'businessName does not match the name of the business.',
    );
  }
  return setDeletionRequested(context, true);
}

export function cancelBusinessDeletion(context: StaffContext): Business {
  return setDeletionRequested(context, false);
}
