import { uniqBy } from 'es-toolkit';
import { selectRows } from '../../db/readRecords';
import type { Row } from '../../db/rows';
import type { AccountContext } from '../../services/accountContext';
import { deleteRecords } from '../../services/deletion/deleteRecords';
import { addLocations, type RecordLocation } from './recordLocation';

export type Rescue = Row<'rescues'> & {
  location: RecordLocation;
  /** The ids of the notices that this one stands for: those of its location and of the ancestors. */
  noticeIds: string[];
};

function getLocationIds({ project, task, entry }: RecordLocation): string[] {
  return [project, task, entry].flatMap((row) => row?.id ?? []);
}

/** The parts of one entry have the same key, because their notices would read the same. */
function getLocationKey({ location, recordId }: Pick<Rescue, 'location' | 'recordId'>): string {
  return getLocationIds(location).at(-1) ?? recordId;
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
    const leafRescues = rescues.filter((rescue) => !ancestorIds.has(rescue.recordId));

    return uniqBy(leafRescues, getLocationKey).map((rescue) => {
      const siblings = leafRescues.filter((other) => getLocationKey(other) === getLocationKey(rescue));
      const coveredIds = [...siblings.map(({ recordId }) => recordId), ...getLocationIds(rescue.location)];
      const coveredNotices = notices.filter((notice) => coveredIds.includes(notice.recordId));
      return { ...rescue, noticeIds: coveredNotices.map((notice) => notice.id) };
    });
  });
}

export function dismissRescue({ database }: AccountContext, { noticeIds }: Rescue): Promise<void> {
  return database.write((tx) => deleteRecords(tx, 'rescues', noticeIds));
}
