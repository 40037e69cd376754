import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';
import { useAccountQuery } from '../../hooks/useAccountQuery';
import { useScrollToAddedEntry } from '../../hooks/useScrollToAddedEntry';
import { findStoredDraft } from '../../services/entries/drafts';
import { listTimelineEntries, type TimelineEntry } from '../../services/entries/entryQueries';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import type { ScreenListProps } from '../ScreenBody';
import { DraftRow } from './DraftRow';
import { EntryRow } from './EntryRow';

// In screen heights: the visible one, two above and two below.
const WINDOW_SIZE = 5;

interface TimelineListProps extends ScreenListProps, Pick<FlatListProps<TimelineEntry>, 'refreshControl'> {
  taskId: string;
  onOpenEntry: (entryId: string) => void;
  onOpenDraft: () => void;
}

export function TimelineList({ taskId, onOpenEntry, onOpenDraft, ...listProps }: TimelineListProps) {
  const { t } = useTranslation();
  const timeline = useAccountQuery(['timeline', taskId], async (account) => ({
    entries: await listTimelineEntries(account, taskId),
    draft: await findStoredDraft(account, { taskId, entryId: null }),
  }));
  const { entries = [], draft = null } = timeline.data ?? {};
  const lastEntryId = entries.at(-1)?.id;
  const scrollProps = useScrollToAddedEntry(lastEntryId);

  function renderEmptyState() {
    if (timeline.isError) return <ErrorState onRetry={timeline.refetch} />;
    if (timeline.isPending) return <LoadingState />;
    if (draft) return null;
    return (
      <EmptyState
        icon="camera-outline"
        title={t('entries.timeline.empty.title')}
        message={t('entries.timeline.empty.message')}
      />
    );
  }

  return (
    <FlatList
      {...listProps}
      {...scrollProps}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <EntryRow entry={item} hasNextRow={item.id !== lastEntryId || draft !== null} onOpen={onOpenEntry} />
      )}
      // Rows hold their own spacing, so that the line between markers is unbroken.
      ItemSeparatorComponent={null}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={draft && <DraftRow draft={draft} onOpen={onOpenDraft} />}
      windowSize={WINDOW_SIZE}
    />
  );
}
