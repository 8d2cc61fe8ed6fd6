import {createTestBusiness} from './testBusiness';

/** Creates the test business and opens its agent's day with ₹1,000. */
export async function createOpenDay(existingServer) {
  const fixture = await createTestBusiness(existingServer);
  await fixture.openDay({openingCash: 100_000});
  return fixture;
}
