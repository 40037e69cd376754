import { Mutex } from 'async-mutex';
import { compact, noop, without } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../protocol/limits';
import type { DraftTarget } from '../../services/entries/drafts';
import { importPhoto } from '../../services/photos/photoFiles';
import { pickPhotosForDraft } from '../../services/photos/pickPhotos';
import type { PhotoSource } from '../../types/device';
import { useAccount } from '../useAccount';
import type { EntryForm } from '../entries/useEntryDraft';
import { useErrorMessage } from '../useErrorHandlers';
import { useServices } from '../useServices';

interface PhotoImportOptions {
  target: DraftTarget;
  form: EntryForm;
  /** Awaited before a picker opens, which is when the OS is most likely to kill the app. */
  storeDraft: () => Promise<void>;
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;

/** Picks photos and appends each one to the draft as soon as it is resized and stored. */
export function usePhotoImport({ target, form, storeDraft }: PhotoImportOptions) {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const describeError = useErrorMessage();
  const [pickerMutex] = useState(() => new Mutex());
  // One photo is decoded at a time, which bounds memory and keeps the picked order.
  const [importMutex] = useState(() => new Mutex());
  const [pendingCount, setPendingCount] = useState(0);
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [errorMessage, setErrorMessage] = useState('');
  const errorCountRef = useRef(0);
  const getPhotos = () => form.getValues('photos');

  function showError(message: string): void {
    errorCountRef.current += 1;
    setErrorMessage(message);
  }

  async function importSequentially(uris: string[]): Promise<void> {
    let failedCount = 0;
    let skippedCount = 0;
    for (const uri of uris) {
      if (getPhotos().length >= LIMITS.photosPerEntry) {
        skippedCount += 1;
      } else {
        const photo = await importPhoto(account, uri).catch(() => null);
        if (photo) form.setValue('photos', [...getPhotos(), photo]);
        else failedCount += 1;
      }
      form.setValue('pendingPhotoUris', without(form.getValues('pendingPhotoUris'), uri));
      setPendingCount((count) => count - 1);
    }
    const messages = compact([
      failedCount > 0 && t('photos.errors.import', { count: failedCount }),
      skippedCount > 0 && t('photos.errors.overLimit', { count: skippedCount, limit: LIMITS.photosPerEntry }),
    ]);
    if (messages.length > 0) showError(messages.join('\n'));
  }

  /** Stores `resumableUris` in the draft before any decoding, so that they survive the app being killed. */
  function importUris(uris: string[], resumableUris = uris): void {
    setPendingCount((count) => count + uris.length);
    form.setValue('pendingPhotoUris', [...form.getValues('pendingPhotoUris'), ...resumableUris]);
    void importMutex.runExclusive(async () => {
      await storeDraft().catch(noop);
      await importSequentially(uris);
    });
  }

  /** Decoding the first of `uris` may be what killed the app, so this is its last attempt. */
  function resumeImport(uris: string[]): void {
    if (uris.length > 0) importUris(uris, uris.slice(1));
  }

  async function openPicker(source: PhotoSource): Promise<void> {
    await storeDraft();
    const pickTarget = { userId: account.userId, taskId: target.taskId, entryId: target.entryId };
    const maxCount = Math.max(1, LIMITS.photosPerEntry - getPhotos().length - pendingCount);
    const result = await pickPhotosForDraft(services, pickTarget, source, maxCount);
    if (result.status === 'picked') importUris(result.uris);
    if (result.status === 'denied') setDeniedSource(source);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    if (pickerMutex.isLocked()) return;
    setActiveSource(source);
    setDeniedSource(null);
    setErrorMessage('');
    await pickerMutex.runExclusive(() =>
      openPicker(source).catch((error) => showError(describeError(error))),
    );
    setActiveSource(null);
  }

  /** Resolves to false if a photo was left out during the wait, which the user has not seen yet. */
  async function waitForPhotos(): Promise<boolean> {
    const initialErrorCount = errorCountRef.current;
    await pickerMutex.waitForUnlock();
    await importMutex.runExclusive(noop);
    return errorCountRef.current === initialErrorCount;
  }

  return { pendingCount, activeSource, deniedSource, errorMessage, pickPhotos, resumeImport, waitForPhotos };
}
