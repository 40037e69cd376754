import { Mutex } from 'async-mutex';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/**
 * Runs `work` one call at a time. `work` resolves to the delay until its next run, or `null` for none.
 * After a rejection it is retried for ever, with exponential backoff.
 */
export function createScheduledJob(work: () => Promise<number | null>) {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runNow, delayMs);
  }

  async function runOnce(): Promise<void> {
    queuedRun = null;
    clearTimeout(timer);
    if (isStopped) return;
    try {
      const delayMs = await work();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      if (delayMs !== null) scheduleRun(delayMs);
    } catch {
      scheduleRun(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** Resolves when a run that started after this call has ended. Never rejects. */
  function runNow(): Promise<void> {
    queuedRun ??= mutex.runExclusive(runOnce);
    return queuedRun;
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { runNow, stop };
}
