import { installTestEnvironment } from './support/app';
import { runHistory } from './support/history-runner';

const BATCH_COUNT = 5;
const HISTORIES_PER_BATCH = 200;
const SEED_RANGES = Array.from({ length: BATCH_COUNT }, (_, index) => [
  index * HISTORIES_PER_BATCH + 1,
  (index + 1) * HISTORIES_PER_BATCH,
]);

installTestEnvironment();

test.each(SEED_RANGES)(
  'random write faults lose nothing acknowledged and leave consistent data (seeds %i to %i)',
  async (firstSeed, lastSeed) => {
    const coverage = new Set();
    for (let seed = firstSeed; seed <= lastSeed; seed += 1) {
      const events = await runHistory(seed).catch((cause) => {
        throw new Error(`The history with seed ${seed} failed`, { cause });
      });
      events.forEach((event) => coverage.add(event));
      jest.clearAllTimers();
    }

    expect([...coverage].sort()).toEqual([
      'crash after the write',
      'crash before the write',
      'error after the write',
      'error before the write',
      'split of cards',
      'split of messages',
      'split of phrases',
    ]);
  },
);
