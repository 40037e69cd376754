import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Clock } from '../../src/types/device';
import { createNodeFileStore } from './nodeFileStore';
import { createNodeSqliteDriver } from './nodeSqliteDriver';
import { createNodeTemporaryFileStore } from './nodeTransferFiles';
import { createSharpImageResizer } from './sharpImageResizer';

/** Returns the services that `openAccount` needs, with all files under `directory`. */
export function createNodeServices(directory: string, clock: Clock = Date) {
  return {
    clock,
    sqlite: createNodeSqliteDriver(join(directory, 'databases')),
    files: createNodeFileStore(join(directory, 'documents')),
    temporaryFiles: createNodeTemporaryFileStore(join(directory, 'temporary')),
    images: createSharpImageResizer(directory),
    random: {
      createUuid: (): string => randomUUID(),
      createBytes: (count: number): Uint8Array => randomBytes(count),
    },
  };
}
