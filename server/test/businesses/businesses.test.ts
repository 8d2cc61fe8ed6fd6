import {expect, test} from 'vitest';
import {expectError, getBody} from '../support/responses';
import {createPhone, createTestBusiness} from '../support/testBusiness';
import {startTestServer} from '../support/testServer';

const INPUT = {name: 'Sri Lakshmi Finance', defaultLang: 'ta'};

async function signInNewUser() {
  return (await startTestServer()).signIn(createPhone());
}

test('a new business starts a 30-day trial with a suggested receipt prefix', async () => {
  const user = await signInNewUser();

  expect(await getBody(user.post('/businesses', INPUT))).toMatchObject({
    business: {
      receiptPrefix: 'SLF',
      currency: 'INR',
      subscriptionStatus: 'trial',
      subscriptionEndDate: '2027-02-06',
    },
    staff: {role: 'owner', lang: 'ta'},
    agentCode: 'A01',
  });
});

test('a retried creation returns the same business', async () => {
  const user = await signInNewUser();
  const created = await getBody(user.post('/businesses', INPUT));

  expect(await getBody(user.post('/businesses', INPUT))).toEqual(created);
});

test('an owner can create a second business under another name', async () => {
  const {owner, business} = await createTestBusiness();

  const created = await getBody(
    owner.post('/businesses', {...INPUT, name: 'Murugan Finance'}),
  );

  expect(created.business.id).not.toBe(business.id);
});

test.each([
  {name: '  '},
  {receiptPrefix: 'லக்'},
  {receiptPrefix: 'A-B'},
  {closedWeekdays: [0, 1, 2, 3, 4, 5, 6]},
  {holidayDates: ['2027-02-30']},
])('the setting %j is refused', async patch => {
  const {owner, business} = await createTestBusiness();

  await expectError(
    owner.patch(`/businesses/${business.id}`, patch),
    400,
    'invalid_request',
  );
});

test('a client cannot set the subscription', async () => {
  const {owner, business} = await createTestBusiness();
  const patch = {
    subscriptionStatus: 'active',
    subscriptionEndDate: '2099-01-01',
  };

  expect(
    await getBody(owner.patch(`/businesses/${business.id}`, patch)),
  ).toEqual(business);
});

test('new closed weekdays apply to new loans only', async () => {
  const {owner, business, getLoan, addLoan} = await createTestBusiness();

  await owner
    .patch(`/businesses/${business.id}`, {closedWeekdays: [0]})
    .expect(200);

  expect((await getLoan()).closedWeekdays).toEqual([]);
  expect((await addLoan()).closedWeekdays).toEqual([0]);
});

test('the owner can apply closed weekdays to running loans', async () => {
  const {owner, business, getLoan} = await createTestBusiness();

  await owner
    .patch(`/businesses/${business.id}`, {
      closedWeekdays: [0],
      isAppliedToRunningLoans: true,
    })
    .expect(200);

  expect((await getLoan()).closedWeekdays).toEqual([0]);
});
