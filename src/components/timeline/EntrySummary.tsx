import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryContent } from '../../types/drafts';
import type { MarkedPhoto } from '../../types/marks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { useIsNarrowWindow } from '../ButtonRow';
import { Row } from '../Row';
import { ThumbnailRow } from '../photos/ThumbnailRow';
import { TagBadges } from '../tags/TagBadges';

// More than three lines hold on a tablet. It spares laying out a 10,000-character note in every row.
const EXCERPT_LENGTH = 400;

export function getNoteExcerpt(note: string): string {
  return note.trim().slice(0, EXCERPT_LENGTH);
}

type SummaryContent = Pick<EntryContent, 'note' | 'tags' | 'storageLocation'> & { photos: MarkedPhoto[] };

interface EntrySummaryProps {
  content: SummaryContent;
  uploadSummary?: ReactNode;
}

export function EntrySummary({ content, uploadSummary }: EntrySummaryProps) {
  const { note, photos, tags, storageLocation } = content;
  const isNarrow = useIsNarrowWindow();
  const excerpt = getNoteExcerpt(note);
  const thumbnails = photos.length > 0 && <ThumbnailRow photos={photos} />;
  const details = (
    <>
      <TagBadges tags={tags} storageLocation={storageLocation} />
      {uploadSummary}
    </>
  );

  return (
    <>
      {excerpt !== '' && <AppText numberOfLines={3}>{excerpt}</AppText>}
      {photos.length === 1 && !isNarrow ? (
        <Row>
          {thumbnails}
          <View style={styles.details}>{details}</View>
        </Row>
      ) : (
        <>
          {thumbnails}
          {details}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { flex: 1, gap: spacing.sm } });
