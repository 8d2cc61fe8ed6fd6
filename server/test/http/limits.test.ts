import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {LIMITS} from '@dinavaravu/domain';
import {expect, test} from 'vitest';
import {createDevDependencies} from '../../dev/createDevDependencies';
import {createOpenDay} from '../support/openDay';
import {expectError, getBody, pullChanges} from '../support/responses';
import {createTestBusiness} from '../support/testBusiness';
import {startTestServer} from '../support/testServer';

const OVERSIZED_BODY = JSON.stringify({name: 'x'.repeat(1024 * 1024)});

function putGzippedLine(client, json) {
  return client
    .put(`/lines/${randomUUID()}`)
    .type('json')
    .set('Content-Encoding', 'gzip')
    .serialize(body => body)
    .send(gzipSync(json));
}

test('a body above 1 MiB is refused', async () => {
  const {head} = await createTestBusiness();

  await expectError(
    head.put(`/lines/${randomUUID()}`).type('json').send(OVERSIZED_BODY),
    413,
    'payload_too_large',
  );
});

test('a gzipped body is accepted', async () => {
  const {head} = await createTestBusiness();

  expect((await getBody(putGzippedLine(head, '{"name":"வடக்கு"}'))).name).toBe(
    'வடக்கு',
  );
});

test('the size limit applies after decompression', async () => {
  const {head} = await createTestBusiness();

  await expectError(
    putGzippedLine(head, OVERSIZED_BODY),
    413,
    'payload_too_large',
  );
});

test.each([
  ['truncated JSON', '{"amount":'],
  ['no content', ''],
  ['50,000 levels of nesting', '['.repeat(50_000) + ']'.repeat(50_000)],
])('a body with %s is refused', async (_name, body) => {
  const {agent} = await createTestBusiness();

  await expectError(
    agent.put(`/entries/${randomUUID()}`).type('json').send(body),
    400,
    'invalid_request',
  );
});

test.each([
  ['name', LIMITS.nameLength],
  ['address', LIMITS.addressLength],
])("a customer's %s has at most %i characters", async (field, length) => {
  const {head, customer} = await createTestBusiness();
  const customerPath = `/customers/${customer.id}`;

  await head.patch(customerPath, {[field]: 'க'.repeat(length)}).expect(200);
  const error = await expectError(
    head.patch(customerPath, {[field]: 'க'.repeat(length + 1)}),
    400,
    'invalid_request',
  );

  expect(error.message).toContain(field);
});

test('an amount has an upper limit', async () => {
  const {addExpense} = await createOpenDay();

  await addExpense({amount: LIMITS.amountPaise});

  await expect(addExpense({amount: LIMITS.amountPaise + 1})).rejects.toThrow(
    'invalid_request',
  );
});

test('the request rate is limited per token, not per address', async () => {
  const {config} = createDevDependencies();
  config.rateLimits.requestsPerTokenPerMinute = 20;
  const {agent, head} = await createTestBusiness(
    await startTestServer({config}),
  );
  await Promise.all(Array.from({length: 20}, () => pullChanges(agent)));

  const error = await expectError(agent.get('/sync'), 429, 'rate_limited');

  expect(error.retryAfterSeconds).toBeLessThanOrEqual(60);
  await head.get('/sync').expect(200);
});

test.each([
  ['/unknown', 404, 'not_found'],
  ['/lines/%E0%A4', 400, 'invalid_request'],
  ['/lines/1', 400, 'invalid_request'],
  ['/sync?since=a&since=b', 400, 'invalid_request'],
])('GET %s gets a coded error', async (url, status, code) => {
  const {head} = await createTestBusiness();

  await expectError(head.get(url), status, code);
});
