import type {SubscriptionStatus} from './enums';

/** A trial or a paid period lapses by itself on the day after `subscriptionEndDate`. */
export function getSubscriptionStatus(
  business: {
    subscriptionStatus: SubscriptionStatus;
    subscriptionEndDate?: string | null;
  },
  businessDate: string,
): SubscriptionStatus {
  const {subscriptionStatus, subscriptionEndDate} = business;
  return subscriptionEndDate && subscriptionEndDate < businessDate
    ? 'lapsed'
    : subscriptionStatus;
}
