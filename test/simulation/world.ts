import type { Device } from './device/device';
import type { Ledger } from './ledger/ledger';
import type { Random } from './random';
import type { ServerAccount } from './serverAccount';

/** A failure that the simulation caused. Any other error fails the history. */
export class InjectedFault extends Error {}

export type RequestFault = 'lost request' | 'lost reply' | 'repeated' | 'late' | 'killed' | 'interleaved';

/** The state of one history. */
export interface World {
  random: Random;
  /** The true time, which is also the server's. */
  clock: { now(): number; advance(durationMs: number): void };
  server: ServerAccount;
  devices: Device[];
  ledger: Ledger;
  /** Each request draws one of these. `null` delivers it normally. */
  requestFaults: { fault: RequestFault | null; weight: number }[];
  /** Requests that timed out on their device and have not reached the server yet. */
  lateRequests: (() => Promise<void>)[];
  /** The number of records in a pulled page and of changes in a push. `undefined` keeps the real limits. */
  pageSize?: number;
  trace: string[];
  /** Errors raised inside a request, which the HTTP client would report as a network failure. */
  unexpectedErrors: unknown[];
  /** Runs other work while a request of `device` is in flight. */
  interleaveWork(device: Device): Promise<void>;
}
