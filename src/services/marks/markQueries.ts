import { groupBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import type { Db } from '../../db/database';
import type { Attachment } from '../../db/rows';
import { arrows, pins } from '../../db/schema/syncedTables';
import type { PhotoWithMarks } from '../../types/marks';

export async function loadMarks(db: Db, photos: Attachment[]): Promise<(Attachment & PhotoWithMarks)[]> {
  if (photos.length === 0) return [];
  const photoIds = photos.map((photo) => photo.id);
  const pinRows = await db.select().from(pins).where(isInList(pins.attachmentId, photoIds)).orderBy(pins.id);
  const arrowRows = await db
    .select()
    .from(arrows)
    .where(isInList(arrows.attachmentId, photoIds))
    .orderBy(arrows.id);

  const pinsByPhoto = groupBy(pinRows, (pin) => pin.attachmentId);
  const arrowsByPhoto = groupBy(arrowRows, (arrow) => arrow.attachmentId);
  return photos.map((photo) => ({
    ...photo,
    pins: pinsByPhoto[photo.id] ?? [],
    arrows: arrowsByPhoto[photo.id] ?? [],
  }));
}
