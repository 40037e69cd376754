import type { LocalDatabase } from '../db/database';
import type { AppServices } from '../types/services';

/** One account's open database and the device services that its use cases need. */
export interface AccountContext extends Pick<AppServices, 'clock' | 'files' | 'images' | 'random'> {
  userId: string;
  database: LocalDatabase;
  /** Photos written since the account was opened. Their files may exist before any row names them. */
  recentPhotoIds: Set<string>;
  /** One item for each open form. Sync keeps its record, so that saving can rescue it from a deletion. */
  openForms: Set<{ recordId: string }>;
}
