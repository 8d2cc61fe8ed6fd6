import type {ApiClient} from '../../src/api/createApiClient';
import {readResponse} from '../../src/api/readResponse';
import type {BillingService} from '../../src/services/billing';
import {createNativeBilling} from '../../src/services/native/billing';

/** A purchase succeeds at once, through a route that only the dev server has. */
export function createFakeBilling(api: ApiClient): BillingService {
  return {
    ...createNativeBilling(api),
    async purchase() {
      await readResponse(
        api.POST('/subscription/renewal-request', {
          // openapi-fetch calls pathSerializer only if params.path is set.
          params: {path: {} as never},
          pathSerializer: url =>
            url.replace('/subscription/renewal-request', '/dev/purchase'),
        }),
      );
      return 'activated';
    },
  };
}
