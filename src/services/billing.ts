import type {SubscriptionStatus} from '@dinavaravu/domain';

/** A call that fails rejects and leaves the subscription status unchanged. */
export interface BillingService {
  getStatus(): Promise<SubscriptionStatus>;
  /** `requested`: the operator has been asked to renew, and the status has not changed yet. */
  purchase(): Promise<'activated' | 'requested'>;
  restore(): Promise<SubscriptionStatus>;
}
