import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runHistory } from './runHistory';
import { startSimulationServer } from './server';

const PROGRESS_INTERVAL = 100;

const optionsSchema = z.object({
  histories: z.coerce.number().int().positive().default(2000),
  /** The first history's seed. Each later history adds 1. */
  seed: z.coerce.number().int().nonnegative().default(1),
  /** Lists every failing seed without its trace, instead of stopping at the first. */
  'keep-going': z.boolean().default(false),
});

function parseOptions() {
  const { values } = parseArgs({
    options: { histories: { type: 'string' }, seed: { type: 'string' }, 'keep-going': { type: 'boolean' } },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));
  return options;
}

async function runSoak(): Promise<void> {
  const { histories: historyCount, seed: firstSeed, 'keep-going': keepsGoing } = parseOptions();
  const server = await startSimulationServer();
  const startTime = performance.now();
  let passedCount = 0;
  try {
    for (let count = 1; count <= historyCount; count += 1) {
      const seed = firstSeed + count - 1;
      const { violations, trace } = await runHistory(server, seed);
      if (violations.length === 0) {
        passedCount += 1;
      } else {
        process.exitCode = 1;
        if (!keepsGoing) console.error(`${trace.join('\n')}\n`);
        console.error([`Seed ${seed} failed:`, ...violations].join('\n  '));
        if (!keepsGoing) return console.error(`Replay it with: npm run soak -- --histories 1 --seed ${seed}`);
      }
      if (count % PROGRESS_INTERVAL === 0 || count === historyCount) {
        const elapsedSeconds = Math.round((performance.now() - startTime) / 1000);
        console.log(`${passedCount} of ${count} histories passed in ${elapsedSeconds} s`);
      }
    }
  } finally {
    await server.stop();
  }
}

runSoak().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
