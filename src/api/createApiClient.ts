import createClient, {type Client} from 'openapi-fetch';
import type {Services} from '../services/types';
import type {paths} from './schema';

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 30_000;

/** For photos, spreadsheets, reports and snapshots on a weak signal. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export function createApiClient(
  {network, clock}: Pick<Services, 'network' | 'clock'>,
  {
    token,
    timeoutMs = REQUEST_TIMEOUT_MS,
  }: {token?: string; timeoutMs?: number} = {},
): ApiClient {
  return createClient<paths>({
    baseUrl: network.apiBaseUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    fetch(request) {
      // React Native has no AbortSignal.timeout.
      const controller = new AbortController();
      const cancelTimer = clock.startTimer(() => controller.abort(), timeoutMs);
      return network
        .fetch(new Request(request, {signal: controller.signal}))
        .finally(cancelTimer);
    },
  });
}
