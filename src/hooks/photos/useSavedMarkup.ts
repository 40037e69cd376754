import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';
import { saveMarkup } from '../../services/marks/saveMarks';
import type { MarkupContent } from '../../types/drafts';
import { useAccount } from '../useAccount';
import { useErrorMessage } from '../useErrorHandlers';

/** Saves each change to a saved photo's markup at once. A failed change is included in the next save. */
export function useSavedMarkup(entryId: string, initialContent: MarkupContent) {
  const account = useAccount();
  const describeError = useErrorMessage();
  const [mutex] = useState(() => new Mutex());
  const [content, setContent] = useState(initialContent);
  const [errorMessage, setErrorMessage] = useState('');
  const baselineRef = useRef(initialContent);

  async function saveContent(nextContent: MarkupContent): Promise<void> {
    try {
      await saveMarkup(account, entryId, baselineRef.current, nextContent);
      baselineRef.current = nextContent;
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  function changeContent(nextContent: MarkupContent): void {
    setContent(nextContent);
    void mutex.runExclusive(() => saveContent(nextContent));
  }

  return { content, errorMessage, changeContent };
}
