import {expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {getBody} from '../support/responses';
import {DAY_MS, TODAY} from '../support/testServer';

const getPage = (client, query) => getBody(client.get('/closes').query(query));

test('a submitted close is listed with its totals and variance', async () => {
  const {head, addEntry, submitDay} = await createOpenDay();
  await addEntry();
  await submitDay({countedCash: 145_000});

  expect((await getPage(head, {status: 'submitted'})).items).toMatchObject([
    {agentName: 'Test agent', totals: {expectedCash: 150_000}, variance: -5000},
  ]);
});

test('a rejected close is listed as open, without a variance', async () => {
  const {head, submitDay, reviewDay} = await createOpenDay();
  await submitDay();
  await reviewDay('rejected');

  expect((await getPage(head, {status: 'open'})).items).toMatchObject([
    {rejectReason: 'Count again', variance: null},
  ]);
});

test('approved closes are paged, newest first', async () => {
  const {server, head, openDay, submitDay, reviewDay} = await createOpenDay();
  await submitDay().then(() => reviewDay());
  server.advanceTime(DAY_MS);
  await openDay();
  await submitDay().then(() => reviewDay());
  const query = {status: 'approved', limit: 1};

  expect(await getPage(head, query)).toMatchObject({
    items: [{date: server.getDate()}],
    nextOffset: 1,
  });
  expect(await getPage(head, {...query, offset: 1})).toMatchObject({
    items: [{date: TODAY}],
    nextOffset: null,
  });
});

test.each([
  ['owner', true],
  ['agent', false],
])(
  "the owner's approval of the %s's close has isSelfApproved %s",
  async (role, isSelfApproved) => {
    const fixture = await createOpenDay();
    await fixture.openDay({}, fixture[role]);
    await fixture.submitDay({}, fixture[role]);
    await fixture.reviewDay('approved', fixture.getSessionId(fixture[role]));

    expect(
      (await getPage(fixture.head, {status: 'approved'})).items,
    ).toMatchObject([{isSelfApproved}]);
  },
);
