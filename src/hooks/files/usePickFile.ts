import { useEffect, useState } from 'react';
import type { PickedFile } from '../../types/files';
import { useErrorToast } from '../useErrorHandlers';
import { useServices } from '../useServices';

/** The picked file stays open until another is picked or the component unmounts. */
export function usePickFile(mimeTypes: string[], onPicked: (file: PickedFile) => void) {
  const { filePicker, crashReporter } = useServices();
  const showError = useErrorToast();
  const [file, setFile] = useState<PickedFile>();
  const [isPicking, setIsPicking] = useState(false);
  useEffect(() => () => void file?.close().catch(crashReporter.reportError), [file, crashReporter]);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const pickedFile = await filePicker.pickFile(mimeTypes).catch(showError);
    setIsPicking(false);
    if (!pickedFile) return;
    setFile(pickedFile);
    onPicked(pickedFile);
  }

  return { pickFile, isPicking };
}
