import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '@dinavaravu/domain';
import type {StaffContext} from '../../context';
import type {BusinessRow} from '../../db/schema';
import {type BusinessContext, runInTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {recordAuditEvent} from '../audit/service';
import {updateBusiness} from '../businesses/service';
import type {Subscription} from './schemas';

/** A business is read-only while it awaits its purge or its subscription is lapsed. */
export function assertWritable({business, today}: StaffContext): void {
  if (business.deletionRequestedAt) {
    throw new ApiError(
      'deletion_pending',
      `Business ${business.id} is scheduled for deletion.`,
    );
  }
  if (getSubscriptionStatus(business, today) === 'lapsed') {
    throw new ApiError(
      'lapsed',
      `The subscription of business ${business.id} is lapsed.`,
    );
  }
}

export function describeSubscription({
  business,
  today,
  config,
}: StaffContext): Subscription {
  return {
    status: getSubscriptionStatus(business, today),
    endDate: business.subscriptionEndDate,
    renewalRequestedAt: business.renewalRequestedAt,
    supportContact: config.supportContact,
  };
}

export function requestRenewal(context: StaffContext): Subscription {
  if (context.business.renewalRequestedAt) {
    return describeSubscription(context);
  }
  return runInTransaction(context.db, () => {
    const business = updateBusiness(context, {renewalRequestedAt: context.now});
    recordAuditEvent(context, {
      entityType: 'subscription',
      entityId: business.id,
      action: 'create',
    });
    return describeSubscription({...context, business});
  });
}

/** For the operator. No production route reaches this function. */
export function setSubscription(
  context: BusinessContext,
  status: SubscriptionStatus,
  endDate: string | null,
): BusinessRow {
  return runInTransaction(context.db, () =>
    updateBusiness(context, {
      subscriptionStatus: status,
      subscriptionEndDate: endDate,
      renewalRequestedAt: null,
    }),
  );
}
