import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createOpenDay} from '../support/openDay';
import {expectError} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';

describe.each([
  ['/expenses', {category: 'fuel'}, {category: 'rent'}],
  [
    '/cash-movements',
    {kind: 'cash_out', reason: 'handover'},
    {reason: 'other', note: ' '},
  ],
])('PUT %s/{id}', (basePath, fields, invalidFields) => {
  const recordPath = `${basePath}/${randomUUID()}`;
  const putRecord = (fixture, values, client = fixture.agent) =>
    client.put(recordPath, {
      daySessionId: fixture.getSessionId(),
      recordedAt: fixture.server.getTimestamp(),
      amount: 20_000,
      ...fields,
      ...values,
    });

  test('lowers the expected cash once when it is repeated', async () => {
    const fixture = await createOpenDay();

    await putRecord(fixture, {amount: 20_000}).expect(200);
    await putRecord(fixture, {amount: 20_000}).expect(200);

    expect((await fixture.getSession()).expectedCash).toBe(80_000);
  });

  test('is stored after the day was submitted', async () => {
    const fixture = await createOpenDay();
    await fixture.submitDay();

    await putRecord(fixture, {amount: 20_000}).expect(200);

    expect((await fixture.getSession()).expectedCash).toBe(80_000);
  });

  test('no longer counts after a void', async () => {
    const fixture = await createOpenDay();
    await putRecord(fixture).expect(200);

    await fixture.agent
      .put(`${recordPath}/void`, {
        voidReason: 'Typed twice',
        voidedAt: fixture.server.getTimestamp(),
      })
      .expect(200);

    expect((await fixture.getSession()).expectedCash).toBe(100_000);
  });

  test('refuses other content under the same id', async () => {
    const fixture = await createOpenDay();
    await putRecord(fixture).expect(200);

    await expectError(
      putRecord(fixture, {amount: 1}),
      409,
      'immutable_conflict',
    );
  });

  test('refuses an unknown session', async () => {
    await expectError(
      putRecord(await createTestBusiness()),
      404,
      'unknown_day_session',
    );
  });

  test("refuses another person's session", async () => {
    const fixture = await createOpenDay();

    await expectError(putRecord(fixture, {}, fixture.head), 403, 'forbidden');
  });

  test.each([{amount: 0}, invalidFields])('refuses %j', async values => {
    await expectError(
      putRecord(await createOpenDay(), values),
      400,
      'invalid_request',
    );
  });
});
