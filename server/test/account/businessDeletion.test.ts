import {afterEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {createMemoryMediaStore} from '../../dev/memoryMediaStore';
import {
  purgeDeletedBusinesses,
  startPurgeSchedule,
} from '../../src/modules/account/purge';
import {lapseSubscription} from '../support/businessEvents';
import {listTablesContaining} from '../support/databaseSearch';
import {createOpenDay} from '../support/openDay';
import {addPhoto} from '../support/photos';
import {expectError, getBody, pullChanges} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {DAY_MS, startTestServer} from '../support/testServer';

const requestDeletion = ({owner, business}, businessName = business.name) =>
  owner.put('/business-deletion', {businessName});

async function createDeletedBusiness() {
  const mediaFiles = new Map();
  const fixture = await createOpenDay(
    await startTestServer({mediaStore: createMemoryMediaStore(mediaFiles)}),
  );
  await fixture.addExpense({proofKey: await addPhoto(fixture.agent)});
  await requestDeletion(fixture).expect(200);
  return {...fixture, mediaFiles};
}

function purgeAfterDays(server, dayCount) {
  server.advanceTime(dayCount * DAY_MS);
  return purgeDeletedBusinesses(server);
}

describe('the request', () => {
  test('needs the name of the business', async () => {
    await expectError(
      requestDeletion(await createTestBusiness(), 'Sri'),
      400,
      'invalid_request',
    );
  });

  test.each(['put', 'delete'])('refuses a head who calls %s', async method => {
    const {head, business} = await createTestBusiness();

    await expectError(
      head[method]('/business-deletion', {businessName: business.name}),
      403,
      'owner_required',
    );
  });

  test('works while the subscription is lapsed', async () => {
    const fixture = await createTestBusiness();
    lapseSubscription(fixture);

    expect(await getBody(requestDeletion(fixture))).toMatchObject({
      deletionRequestedAt: fixture.server.getTimestamp(),
    });
  });

  test('keeps its first date when it is repeated', async () => {
    const fixture = await createDeletedBusiness();
    const deletionRequestedAt = fixture.server.getTimestamp();
    fixture.server.advanceTime(DAY_MS);

    expect(await getBody(requestDeletion(fixture))).toMatchObject({
      deletionRequestedAt,
    });
  });
});

describe('the undo period', () => {
  test('reaches staff with their next pull', async () => {
    const fixture = await createTestBusiness();
    const {cursor} = await pullChanges(fixture.agent);
    await requestDeletion(fixture).expect(200);

    const {business} = await pullChanges(fixture.agent, cursor);

    expect(business.deletionRequestedAt).toBe(fixture.server.getTimestamp());
  });

  test('refuses management commands', async () => {
    const {owner, line} = await createDeletedBusiness();

    await expectError(
      owner.patch(`/lines/${line.id}`, {name: 'Temple line'}),
      403,
      'deletion_pending',
    );
  });

  test('accepts queued field records', async () => {
    const {addEntry, getLoan} = await createDeletedBusiness();

    await addEntry();

    expect(await getLoan()).toMatchObject({outstanding: 450_000});
  });

  test('allows an undo on day 30, which prevents the purge', async () => {
    const {server, owner} = await createDeletedBusiness();
    await purgeAfterDays(server, 30);

    await owner.delete('/business-deletion').expect(200);
    await purgeAfterDays(server, 1);

    expect((await pullChanges(owner)).customers).toHaveLength(1);
  });
});

describe('the purge', () => {
  afterEach(() => vi.useRealTimers());

  test('leaves no row and no phone number of the business', async () => {
    const {server, business, owner, agent} = await createDeletedBusiness();

    await purgeAfterDays(server, 31);

    const identifiers = [business.id, owner.staff.phone, agent.staff.phone];
    expect(
      identifiers.flatMap(text => listTablesContaining(server, text)),
    ).toEqual([]);
  });

  test('deletes the photos', async () => {
    const {server, mediaFiles} = await createDeletedBusiness();
    expect(mediaFiles.size).toBeGreaterThan(0);

    await purgeAfterDays(server, 31);

    expect(mediaFiles.size).toBe(0);
  });

  test('keeps another business and a sign-in that both share', async () => {
    const {server, agent} = await createDeletedBusiness();
    const other = await createTestBusiness(server);
    const {phone} = agent.staff;
    await other.owner
      .patch(`/staff/${other.head.staff.id}`, {phone})
      .expect(200);

    await purgeAfterDays(server, 31);

    const {customers} = await pullChanges(await server.signIn(phone));
    expect(customers).toMatchObject([{id: other.customer.id}]);
  });

  test('resumes after an interruption', async () => {
    const {server, business, mediaFiles} = await createDeletedBusiness();
    vi.spyOn(server.mediaStore, 'deleteBusinessFiles').mockRejectedValueOnce(
      new Error('EIO'),
    );
    await expect(purgeAfterDays(server, 31)).rejects.toThrow('EIO');

    await purgeDeletedBusinesses(server);

    expect([
      ...mediaFiles.keys(),
      ...listTablesContaining(server, business.id),
    ]).toEqual([]);
  });

  test('runs on a schedule', async () => {
    const {server, business} = await createDeletedBusiness();
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    onTestFinished(startPurgeSchedule(server));
    server.advanceTime(31 * DAY_MS);

    vi.advanceTimersToNextTimer();

    await expect
      .poll(() => listTablesContaining(server, business.id))
      .toEqual([]);
  });
});
