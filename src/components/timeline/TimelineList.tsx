import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useScrollToAddedEntry } from '../../hooks/entries/useScrollToAddedEntry';
import type { Timeline } from '../../hooks/entries/useTimeline';
import { TIMELINE_PAGE_SIZE } from '../../services/entries/entryQueries';
import type { TimelineEntry } from '../../services/entries/timelineEntries';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import type { ScreenListProps } from '../ScreenBody';
import { DraftRow } from './DraftRow';
import { EntryRow } from './EntryRow';

// About as many as fit below the task's header.
const INITIAL_ROW_COUNT = 3;

interface TimelineListProps extends ScreenListProps, Pick<FlatListProps<TimelineEntry>, 'refreshControl'> {
  timeline: Timeline;
  onOpenEntry: (entryId: string) => void;
  onOpenDraft: () => void;
}

export function TimelineList({
  timeline: { query, isSwitchingToLastPage, showAllEntries },
  onOpenEntry,
  onOpenDraft,
  ...listProps
}: TimelineListProps) {
  const { t } = useTranslation();
  const page = isSwitchingToLastPage ? undefined : query.data;
  const { entries = [], draft = null, hasEarlierEntries, hasLaterEntries } = page ?? {};
  const openEntry = useLatestCallback(onOpenEntry);
  const lastEntryId = entries.at(-1)?.id;
  const { isScrolling, scrollProps } = useScrollToAddedEntry(lastEntryId);

  function renderEmptyState() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!page) return <LoadingState />;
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
        <EntryRow entry={item} hasNextRow={item.id !== lastEntryId || draft !== null} onOpen={openEntry} />
      )}
      // Rows hold their own spacing, so that the line between markers is unbroken.
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <>
          {listProps.ListHeaderComponent}
          {hasEarlierEntries && (
            <Button
              variant="link"
              icon="chevron-up"
              label={t('reassembly.allSteps')}
              onPress={showAllEntries}
            />
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        <>
          {draft && <DraftRow draft={draft} onOpen={onOpenDraft} />}
          {listProps.ListFooterComponent}
        </>
      }
      // Reaching the added step takes the height of every row, and one batch is faster than several.
      initialNumToRender={isScrolling ? TIMELINE_PAGE_SIZE : INITIAL_ROW_COUNT}
      onEndReached={hasLaterEntries ? showAllEntries : undefined}
    />
  );
}
