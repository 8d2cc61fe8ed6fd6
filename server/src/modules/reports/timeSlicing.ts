import {setImmediate} from 'node:timers/promises';

const TIME_SLICE_MS = 10;

// Shared by all loops, so that a series of short loops also yields.
let sliceStartMs = 0;

/**
 * Iterates `items`, and lets other requests run after each time slice. The database driver is
 * synchronous, so a long report would otherwise block the server.
 */
export async function* iterateInTimeSlices<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncGenerator<Item> {
  for await (const item of items) {
    yield item;
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }
}
