import { Mutex } from 'async-mutex';
import type { EntryDraft } from '../../types/drafts';
import type { AccountContext } from '../accountContext';
import { discardDraft, storeDraft } from './drafts';
import { saveEntry } from './saveEntry';

/** Serializes the writes of one editing session. After a save or a discard, every call does nothing. */
export function createDraftWriter(account: AccountContext, initialDraft: EntryDraft) {
  const mutex = new Mutex();
  let latestDraft = initialDraft;
  let storedDraft = initialDraft;
  let isClosed = false;

  function closeAfter<Result>(write: () => Promise<Result>): Promise<Result | null> {
    return mutex.runExclusive(async () => {
      if (isClosed) return null;
      const result = await write();
      isClosed = true;
      return result;
    });
  }

  return {
    isClosed: () => isClosed,

    /** Drafts that queue up behind a slow write are stored as one. */
    store(draft: EntryDraft): Promise<void> {
      latestDraft = draft;
      return mutex.runExclusive(async () => {
        const nextDraft = latestDraft;
        if (isClosed || nextDraft === storedDraft) return;
        await storeDraft(account, nextDraft);
        storedDraft = nextDraft;
      });
    },

    /** Resolves to the entry's id, or to `null` if the writer is already closed. */
    save: (draft: EntryDraft) => closeAfter(() => saveEntry(account, draft)),

    discard: () => closeAfter(() => discardDraft(account, initialDraft)),
  };
}
