import request from 'supertest';

/**
 * Returns `get`, `put`, `post`, `patch` and `delete`, each taking a path and a JSON body.
 * `getTarget` returns a listening server or its URL.
 */
export function createHttpClient(getTarget, token) {
  const headers = token ? {Authorization: `Bearer ${token}`} : {};
  return Object.fromEntries(
    ['get', 'put', 'post', 'patch', 'delete'].map(method => [
      method,
      (path, body) => {
        const pendingRequest = request(getTarget())[method](path).set(headers);
        return body === undefined ? pendingRequest : pendingRequest.send(body);
      },
    ]),
  );
}
