import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LabelChoiceSheets } from '../components/scanner/LabelChoiceSheets';
import { Screen } from '../components/Screen';
import { SyncBanner } from '../components/sync/SyncBanner';
import { useIsScreenFocused } from '../hooks/ui/useIsScreenFocused';
import { useOpenLabel } from '../hooks/labels/useOpenLabel';
import type { ScanOutcome } from '../hooks/scanner/useScanHandler';
import { parseScannedCode } from '../services/labels/labelCodes';
import { useSyncStatusStore } from '../stores/syncStatusStore';
import type { ScreenProps } from '../types/navigation';

/** Looks up a link as the scanner does, and is replaced by the label's entry. */
export function LabelLinkScreen({ navigation, route }: ScreenProps<'LabelLink'>) {
  const { t } = useTranslation();
  const isFocused = useIsScreenFocused();
  const isDownloading = useSyncStatusStore((status) => status.downloadProgress !== null);
  const opener = useOpenLabel({ onOpenEntry: (entryId) => navigation.replace('EntryDetail', { entryId }) });
  const {
    mutate: openLink,
    data: outcome,
    isError,
  } = useMutation({
    async mutationFn(): Promise<ScanOutcome> {
      const code = parseScannedCode(route.params.url);
      return code ? opener.openLabel(code) : { status: 'unknown' };
    },
  });

  // On a new phone the entry arrives with the first download, so the lookup is repeated when that ends.
  useEffect(() => {
    if (isFocused) openLink();
  }, [openLink, isFocused, isDownloading]);

  function renderState() {
    if (isError) return <ErrorState onRetry={() => openLink()} />;
    if (opener.isChoosing) return null;
    if (outcome?.status !== 'unknown' || isDownloading) {
      return <EmptyState icon="qr-code-outline" title={t('scanner.messages.pulling')} />;
    }
    return (
      <EmptyState
        icon="qr-code-outline"
        tone="danger"
        title={t('scanner.messages.unknown')}
        message={t('scanner.link.unknown')}
        action={{
          variant: 'secondary',
          icon: 'refresh',
          label: t('common.retry'),
          onPress: () => openLink(),
        }}
      />
    );
  }

  return (
    <Screen onClose={navigation.goBack}>
      <SyncBanner />
      {renderState()}
      <LabelChoiceSheets opener={opener} onClose={navigation.goBack} />
    </Screen>
  );
}
