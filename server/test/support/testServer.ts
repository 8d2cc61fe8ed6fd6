import {onTestFinished} from 'vitest';
import {listenOnLoopback} from './loopbackServer';

export {DAY_MS, TODAY} from './loopbackServer';

/** Starts a server that stops when the current test ends. */
export async function startTestServer(overrides) {
  const server = await listenOnLoopback(overrides);
  onTestFinished(() => void server.listener.close());
  return server;
}
