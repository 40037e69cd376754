import { openAccount } from '../../../src/services/account';
import type { AccountContext } from '../../../src/services/accountContext';
import { createHttpAuthApi } from '../../../src/services/api/httpAuthApi';
import { createHttpStorageApi } from '../../../src/services/api/httpStorageApi';
import { createSession, type Session } from '../../../src/services/session/createSession';
import { recoverAfterLaunch } from '../../../src/sync/recoverAfterLaunch';
import type { StorageApi } from '../../../src/types/api';
import type { Deletion } from '../ledger/ledger';
import { InjectedFault, type World } from '../world';
import { getDisk, type Disk } from './disk';
import { createDiskServices } from './diskServices';

/** A phone that runs the app's real services. */
export class Device {
  readonly disk: Disk;
  readonly runningJobs = new Set<string>();
  account!: AccountContext;
  session!: Session;
  storage!: StorageApi;

  /** `unreachable` is a partition that the phone's network monitor does not report. */
  connectivity: 'online' | 'offline' | 'unreachable' = 'online';
  clockOffsetMs = 0;
  isKilled = false;
  operationsUntilKill = Infinity;
  writesUntilDiskFull = Infinity;
  /** The ledger's entry for the latest deletion that offered Undo. */
  undoableDeletion?: Deletion;
  restoreBackup?: () => void;

  constructor(
    readonly world: World,
    readonly name: string,
  ) {
    this.disk = getDisk(name);
    this.disk.eraseData();
  }

  logEvent(message: string): void {
    this.world.trace.push(`${this.name}: ${message}`);
  }

  /** Starts a new process with free disk space. No work of the previous process may be in progress. */
  async launchApp(): Promise<void> {
    const { server, random, clock } = this.world;
    this.isKilled = false;
    this.operationsUntilKill = Infinity;
    this.writesUntilDiskFull = Infinity;

    const services = createDiskServices(this.disk, (needsSpace) => this.guardDiskOperation(needsSpace));
    const deviceClock = { now: () => clock.now() + this.clockOffsetMs };
    // The network routes a request by this prefix, and removes it.
    const baseUrl = `${server.url}/${this.name}`;
    this.storage = createHttpStorageApi(baseUrl, services.files);
    this.session = createSession({
      ...services,
      auth: { ...createHttpAuthApi(baseUrl), login: server.signIn },
    });
    await this.session.restore();
    this.account = await openAccount({ ...services, random, clock: deviceClock }, server.user);
    await recoverAfterLaunch(this.account);
  }

  /** Every later disk operation and request fails, until the next launch. */
  killApp(): void {
    this.logEvent('killed');
    this.isKilled = true;
    this.disk.rollBackTransaction();
  }

  endFaults(): void {
    this.connectivity = 'online';
    this.operationsUntilKill = Infinity;
    this.writesUntilDiskFull = Infinity;
  }

  assertAlive(): void {
    if (this.isKilled) throw new InjectedFault('The process was killed');
  }

  private guardDiskOperation(needsSpace: boolean): void {
    this.operationsUntilKill -= 1;
    if (this.operationsUntilKill === 0) this.killApp();
    this.assertAlive();
    if (!needsSpace) return;
    this.writesUntilDiskFull -= 1;
    if (this.writesUntilDiskFull < 0) throw new InjectedFault('database or disk is full');
  }
}
