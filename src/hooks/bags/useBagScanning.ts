import { useNavigation, useRoute } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortCode } from '../../services/labels/shortCodes';
import { showToast } from '../../stores/toastStore';
import type { ScreenProps } from '../../types/navigation';
import type { useEntryDraft } from '../entries/useEntryDraft';

type EditorProps = ScreenProps<'EntryEditor'>;

/** Adds the label that a scanner passes to the editor to `form`. Returns a function that opens the scanner. */
export function useBagScanning(form: ReturnType<typeof useEntryDraft>['form']): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation<EditorProps['navigation']>();
  const { taskId, entryId, scannedLabel } = useRoute<EditorProps['route']>().params;

  useEffect(() => {
    if (!scannedLabel) return;
    const labels = unionBy(form.getValues('attachedLabels'), [scannedLabel], (label) => label.id);
    form.setValue('attachedLabels', labels);
    // "Save and next" would otherwise attach the label to the next entry too.
    navigation.setParams({ scannedLabel: undefined });
    showToast({ message: t('bags.added', { code: formatShortCode(scannedLabel.shortCode) }) });
  }, [form, navigation, scannedLabel, t]);

  return useCallback(
    () => navigation.navigate('BagScanner', { taskId, entryId }),
    [navigation, taskId, entryId],
  );
}
