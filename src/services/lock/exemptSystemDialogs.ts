import type { AppServices } from '../../types/services';
import type { AppLock } from './appLock';

/** On Android, printing resolves before its dialog moves the app to the background. */
const PRINT_GRACE_PERIOD_MS = 3000;

/** Returns `services` with every call that opens a system dialog exempt from `lock`. */
export function exemptSystemDialogs(services: AppServices, { runExempt }: AppLock): AppServices {
  const { photoPicker, filePicker, printer, sharer } = services;
  return {
    ...services,
    photoPicker: {
      ...photoPicker,
      pickPhotos: (source, maxCount) => runExempt(() => photoPicker.pickPhotos(source, maxCount)),
    },
    filePicker: { ...filePicker, pickFile: (mimeTypes) => runExempt(() => filePicker.pickFile(mimeTypes)) },
    printer: {
      ...printer,
      printHtml: (job) => runExempt(() => printer.printHtml(job), PRINT_GRACE_PERIOD_MS),
    },
    sharer: { ...sharer, shareFile: (file) => runExempt(() => sharer.shareFile(file)) },
  };
}
