import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { findBlankLabel } from '../../services/labels/blankLabels';
import { createLabelPayload, parseTypedCode } from '../../services/labels/labelCodes';
import { formatShortCode } from '../../services/labels/shortCodes';
import type { RootNavigation } from '../../types/navigation';
import { EmptyState } from '../EmptyState';

/** Offers to start an entry if `search` is the code of a blank label, and renders `fallback` otherwise. */
export function BlankLabelResult({ search, fallback }: { search: string; fallback: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const code = parseTypedCode(search);
  const { data: label } = useAccountQuery(
    ['blankLabel', code],
    async (account) => code && findBlankLabel(account, code),
  );

  if (!label) return fallback;
  return (
    <EmptyState
      icon="qr-code-outline"
      title={t('bags.scan.blank')}
      message={formatShortCode(label.shortCode)}
      action={{
        icon: 'add',
        label: t('entries.editor.newTitle'),
        onPress: () => navigation.navigate('LabelLink', { url: createLabelPayload(label.id) }),
      }}
    />
  );
}
