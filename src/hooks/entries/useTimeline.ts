import { useEffect, useState } from 'react';
import { findStoredDraft } from '../../services/entries/drafts';
import {
  countEntries,
  listTimelineEntries,
  TIMELINE_PAGE_SIZE,
  type TimelineRange,
} from '../../services/entries/entryQueries';
import { useAddedEntryStore } from '../../stores/addedEntryStore';
import { useAccountQuery } from '../data/useAccountQuery';

/** All of these mount at once, to scroll to the added step. */
const LAST_STEP_COUNT = 8;

export type Timeline = ReturnType<typeof useTimeline>;

/**
 * A long timeline opens with its first steps, and switches to its last ones when the user adds a step.
 * A list can only scroll to a row by mounting every row before it.
 */
export function useTimeline(taskId: string) {
  const [range, setRange] = useState<TimelineRange>('first');
  useEffect(() => useAddedEntryStore.subscribe(({ entryId }) => entryId !== null && setRange('last')), []);

  const query = useAccountQuery(['timeline', taskId, range], async (account) => {
    const entries = await listTimelineEntries(account, taskId, range);
    const isPartial =
      entries.length === TIMELINE_PAGE_SIZE && entries.length < (await countEntries(account, taskId));
    const hasLaterEntries = isPartial && range === 'first';
    const hasEarlierEntries = isPartial && range === 'last';
    return {
      entries: hasEarlierEntries ? entries.slice(-LAST_STEP_COUNT) : entries,
      hasEarlierEntries,
      hasLaterEntries,
      // The draft follows the last step.
      draft: hasLaterEntries ? null : await findStoredDraft(account, { taskId, entryId: null }),
    };
  });
  // The first steps of a long timeline would mount only to be replaced by its last ones.
  const isSwitchingToLastPage = range === 'last' && query.isPlaceholderData && query.data.hasLaterEntries;
  return { query, isSwitchingToLastPage, showAllEntries: () => setRange('all') };
}
