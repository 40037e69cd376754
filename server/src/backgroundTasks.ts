import type { Logger } from 'pino';

/** Tracks work that no response waits for, so that a shutdown can. */
export interface BackgroundTasks {
  /** Logs a rejection of `task` under `name`. */
  track(name: string, task: Promise<unknown>): void;
  drain(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const pendingTasks = new Set<Promise<unknown>>();
  return {
    track(name, task) {
      const trackedTask = task
        .catch((error: unknown) => logger.error({ err: error, task: name }, 'background task failed'))
        .finally(() => pendingTasks.delete(trackedTask));
      pendingTasks.add(trackedTask);
    },
    async drain() {
      await Promise.all(pendingTasks);
    },
  };
}
