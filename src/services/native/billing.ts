import type {SubscriptionStatus} from '@dinavaravu/domain';
import type {ApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import type {BillingService} from '../billing';

/** There is no billing vendor: a purchase asks the operator, who sets the status on the server. */
export function createNativeBilling(api: ApiClient): BillingService {
  const getStatus = async (): Promise<SubscriptionStatus> =>
    (await readResponse(api.GET('/subscription'))).status;
  return {
    getStatus,
    restore: getStatus,
    async purchase() {
      await readResponse(api.POST('/subscription/renewal-request'));
      return 'requested';
    },
  };
}
