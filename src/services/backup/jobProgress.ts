import { delay } from 'es-toolkit';

export interface JobOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Rejects if the job was cancelled. It yields, because a phone's file handles block rendering and touches. */
export async function reportProgress({ signal, onProgress }: JobOptions, fraction: number): Promise<void> {
  onProgress?.(fraction);
  await delay(0, { signal });
}
