import { uniqBy } from 'es-toolkit';
import { selectRows } from '../../db/readRecords';
import type { Row } from '../../db/rows';
import type { AccountContext } from '../../services/accountContext';
import { deleteRecords } from '../../services/deletion/deleteRecords';
import { addLocations, type RecordLocation } from './recordLocation';

export type Rescue = Row<'rescues'> & {
  location: RecordLocation;
  /** The ids of this notice and of those for the record's ancestors, which it stands for. */
  noticeIds: string[];
};

function getLocationIds({ project, task, entry }: RecordLocation): string[] {
  return [project, task, entry].flatMap((row) => row?.id ?? []);
}

/** Lists the records that survived a deletion, without the ancestors that survived only to hold them. */
export function listRescues({ database }: AccountContext): Promise<Rescue[]> {
  return database.read(async (db) => {
    const notices = await selectRows(db, 'rescues');
    const rescues = await addLocations(
      db,
      uniqBy(notices, (notice) => notice.recordId),
    );
    const ancestorIds = new Set(
      rescues.flatMap(({ location, recordId }) => getLocationIds(location).filter((id) => id !== recordId)),
    );

    return rescues
      .filter((rescue) => !ancestorIds.has(rescue.recordId))
      .map((rescue) => {
        const coveredIds = [rescue.recordId, ...getLocationIds(rescue.location)];
        const coveredNotices = notices.filter((notice) => coveredIds.includes(notice.recordId));
        return { ...rescue, noticeIds: coveredNotices.map((notice) => notice.id) };
      });
  });
}

export function dismissRescue({ database }: AccountContext, { noticeIds }: Rescue): Promise<void> {
  return database.write((tx) => deleteRecords(tx, 'rescues', noticeIds));
}
