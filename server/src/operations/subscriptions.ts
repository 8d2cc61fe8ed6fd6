import {
  getBusinessDate,
  getSubscriptionStatus,
  isValidDate,
  SUBSCRIPTION_STATUSES,
  type SubscriptionStatus,
} from '@dinavaravu/domain';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../db/openDatabase';
import {businesses, type BusinessRow, staff} from '../db/schema';
import {setSubscription} from '../modules/subscription/service';

type BusinessSummary = Pick<
  BusinessRow,
  'id' | 'name' | 'renewalRequestedAt'
> & {
  ownerPhones: string;
  status: SubscriptionStatus;
  endDate: string | null;
};

function summarizeBusiness(
  db: Database,
  business: BusinessRow,
  timeMs: number,
): BusinessSummary {
  const owners = db
    .select({phone: staff.phone})
    .from(staff)
    .where(
      and(
        eq(staff.businessId, business.id),
        eq(staff.role, 'owner'),
        eq(staff.active, true),
      ),
    )
    .all();
  return {
    id: business.id,
    name: business.name,
    ownerPhones: owners.map(owner => owner.phone).join(' '),
    status: getSubscriptionStatus(business, getBusinessDate(timeMs)),
    endDate: business.subscriptionEndDate,
    renewalRequestedAt: business.renewalRequestedAt,
  };
}

export function listBusinesses(
  db: Database,
  timeMs: number,
): BusinessSummary[] {
  return db
    .select()
    .from(businesses)
    .orderBy(businesses.name)
    .all()
    .map(business => summarizeBusiness(db, business, timeMs));
}

/** Validates the operator's arguments and applies them. */
export function changeSubscription(
  db: Database,
  change: {businessId: string; status?: string; endDate?: string},
  timeMs: number,
): BusinessSummary {
  const {businessId, endDate} = change;
  const today = getBusinessDate(timeMs);
  const status = SUBSCRIPTION_STATUSES.find(value => value === change.status);
  if (!status) {
    throw new Error(
      `--status must be one of ${SUBSCRIPTION_STATUSES.join(', ')}.`,
    );
  }
  if (endDate !== undefined && !isValidDate(endDate)) {
    throw new Error(
      `--end-date must be a date such as ${today}, but is ${endDate}.`,
    );
  }
  if (status !== 'lapsed' && (!endDate || endDate < today)) {
    throw new Error(
      `--status ${status} requires an --end-date of ${today} or later.`,
    );
  }
  const business = db
    .select()
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .get();
  if (!business) {
    throw new Error(`No business has id ${businessId}.`);
  }
  const context = {db, business, now: new Date(timeMs).toISOString()};
  return summarizeBusiness(
    db,
    setSubscription(context, status, endDate ?? null),
    timeMs,
  );
}
