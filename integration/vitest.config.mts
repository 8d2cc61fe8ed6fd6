import {availableParallelism} from 'node:os';
import {defineConfig} from 'vitest/config';

const QUICK_SEED_COUNT = 12;
const FULL_SEED_COUNT = 2000;

function listSeeds(isFullRun) {
  const seedCount = isFullRun ? FULL_SEED_COUNT : QUICK_SEED_COUNT;
  return Array.from({length: seedCount}, (_, index) => index + 1);
}

/** `--mode simulation` runs only the simulation, with its seeds divided among the cores. */
export default defineConfig(({mode}) => {
  const isFullRun = mode === 'simulation';
  const shardCount = isFullRun ? availableParallelism() : 1;
  const projects = Array.from({length: shardCount}, (_, shardIndex) => ({
    test: {
      name: `shard ${shardIndex + 1}`,
      include: [isFullRun ? 'simulation/*.test.ts' : '**/*.test.ts'],
      testTimeout: 300_000,
      provide: {
        seeds: listSeeds(isFullRun).filter(
          seed => seed % shardCount === shardIndex,
        ),
      },
    },
  }));
  return {cacheDir: '../artifacts/vitest', test: {projects}};
});
