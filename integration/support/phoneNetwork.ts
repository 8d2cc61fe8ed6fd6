import {setImmediate} from 'node:timers/promises';
import {fetchWithGzip} from '../../dev/fakes/network';

const createErrorReply = (status, code) => ({
  status,
  text: JSON.stringify({error: {code, message: 'Injected fault.'}}),
});

/** Each fault returns what the phone receives, or null for a broken connection. */
const FAULTS = {
  none: callServer => callServer(),
  lostRequest: () => null,
  lostResponse: callServer => callServer().then(() => null),
  duplicate: callServer => callServer().then(callServer),
  lateDelivery(callServer, lateCalls) {
    lateCalls.push(callServer);
    return null;
  },
  htmlPage: () => ({status: 200, text: '<html>Sign in to this network</html>'}),
  foreignJson: () => ({status: 200, text: '{"status":"ok"}'}),
  foreignUnauthorized: () => createErrorReply(401, 'proxy_authentication'),
};

export const NETWORK_FAULTS = Object.keys(FAULTS).filter(
  name => name !== 'none',
);

/** The app's code waits only on promises and on this network, so it is idle after the pending callbacks. */
export async function waitUntilIdle() {
  await setImmediate();
  await setImmediate();
}

/** Holds each request of a phone until the test delivers it, so the test decides every interleaving. */
export function createPhoneNetwork(server, observer = {}) {
  let heldRequests = [];
  const lateCalls = [];
  /** A request that names one of these ids gets our 500. */
  const failingIds = new Set();

  async function sendToServer(request) {
    // A submission or a report names failed records, but is not itself one of them.
    const isReference = /\/(submissions|failed-records)/.test(request.url);
    const content =
      request.url + (isReference ? '' : await request.clone().text());
    if ([...failingIds].some(id => content.includes(id))) {
      return createErrorReply(500, 'internal_error');
    }
    const response = await fetchWithGzip(
      new Request(request.clone(), {signal: null}),
    );
    const reply = {status: response.status, text: await response.text()};
    observer.onServerReply?.(request, reply);
    return reply;
  }

  function holdRequest(request) {
    return new Promise((resolve, reject) => {
      const heldRequest = {
        request,
        resolve,
        reject,
        callServer: () => sendToServer(request),
      };
      heldRequests.push(heldRequest);
      request.signal.addEventListener('abort', () => {
        heldRequests = heldRequests.filter(other => other !== heldRequest);
        reject(request.signal.reason);
      });
    });
  }

  return {
    failingIds,
    holdRequest,
    listHeldPaths: () =>
      heldRequests.map(({request}) => new URL(request.url).pathname),
    dropRequests() {
      heldRequests = [];
    },
    /** Completes the oldest request. */
    async deliverRequest(fault = 'none') {
      const {request, resolve, reject, callServer} = heldRequests.shift();
      const reply = await FAULTS[fault](callServer, lateCalls);
      if (reply) {
        resolve(new Response(reply.text, {status: reply.status}));
      } else {
        reject(new TypeError('Network request failed'));
      }
      await waitUntilIdle();
      return request;
    },
    /** Lets the server handle the oldest request now. The phone gets the reply at the next delivery. */
    async delayResponse() {
      const [heldRequest] = heldRequests;
      const reply = await heldRequest.callServer();
      heldRequest.callServer = async () => reply;
    },
    async deliverLateRequests() {
      for (const callServer of lateCalls.splice(0)) {
        await callServer();
      }
    },
  };
}
