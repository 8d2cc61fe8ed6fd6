import {expect, test} from 'vitest';
import {changeSubscription} from '../../src/operations/subscriptions';
import {createTestBusiness} from '../support/testBusiness';
import {TODAY} from '../support/testServer';

function applyChange({server, business}, change) {
  return changeSubscription(
    server.db,
    {businessId: business.id, ...change},
    server.getTimeMs(),
  );
}

test('a lapse needs no end date', async () => {
  expect(
    applyChange(await createTestBusiness(), {status: 'lapsed'}).status,
  ).toBe('lapsed');
});

test.each([
  [{status: 'paid', endDate: TODAY}, '--status must be'],
  [{status: 'active'}, 'requires an --end-date'],
  [{status: 'active', endDate: '2027-01-07'}, 'requires an --end-date'],
  [{status: 'active', endDate: '31/03/2027'}, '--end-date must be'],
  [{status: 'lapsed', businessId: 'unknown'}, 'No business has id'],
])('%j is refused', async (change, message) => {
  const fixture = await createTestBusiness();

  expect(() => applyChange(fixture, change)).toThrow(message);
});
