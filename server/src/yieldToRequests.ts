import {setTimeout} from 'node:timers/promises';

const YIELD_DURATION_MS = 20;

/**
 * Lets waiting requests finish between two long synchronous steps. A write takes several event loop
 * iterations, so after `setImmediate` it would wait for the second step too.
 */
export function yieldToRequests(): Promise<void> {
  return setTimeout(YIELD_DURATION_MS);
}
