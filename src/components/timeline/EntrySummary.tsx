import type { EntryContent } from '../../types/drafts';
import type { MarkedPhoto } from '../../types/marks';
import { AppText } from '../AppText';
import { ThumbnailRow } from '../photos/ThumbnailRow';
import { TagBadges } from '../tags/TagBadges';

// More than three lines hold on a tablet. It spares laying out a 10,000-character note in every row.
const EXCERPT_LENGTH = 400;

export function getNoteExcerpt(note: string): string {
  return note.trim().slice(0, EXCERPT_LENGTH);
}

type SummaryContent = Pick<EntryContent, 'note' | 'tags' | 'storageLocation'> & { photos: MarkedPhoto[] };

export function EntrySummary({
  content: { note, photos, tags, storageLocation },
}: {
  content: SummaryContent;
}) {
  const excerpt = getNoteExcerpt(note);
  return (
    <>
      {excerpt !== '' && <AppText numberOfLines={3}>{excerpt}</AppText>}
      {photos.length > 0 && <ThumbnailRow photos={photos} />}
      <TagBadges tags={tags} storageLocation={storageLocation} />
    </>
  );
}
