import {expect} from 'vitest';

/** Awaits a request and asserts its status and error code. Returns the error. */
export async function expectError(pendingRequest, status, code) {
  const response = await pendingRequest;
  expect({status: response.status, code: response.body.error?.code}).toEqual({
    status,
    code,
  });
  return response.body.error;
}

/** Awaits a request that must succeed. Returns its body. */
export async function getBody(pendingRequest) {
  const response = await pendingRequest;
  expect(response.status, response.text).toBe(200);
  return response.body;
}

export function pullChanges(client, since) {
  return getBody(client.get('/sync').query({since}));
}

export function listIds(records) {
  return records.map(record => record.id);
}
