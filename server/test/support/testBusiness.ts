import {createBusinessFixture} from './businessFixture';
import {startTestServer} from './testServer';

export {createPhone} from './businessFixture';

export async function createTestBusiness(existingServer) {
  return createBusinessFixture(existingServer ?? (await startTestServer()));
}
