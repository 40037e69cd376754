import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { formatShortCode } from '../../services/labels/shortCodes';
import { showToast } from '../../stores/toastStore';
import { Chip } from '../Chip';

export function ShortCodeChip({ shortCode }: { shortCode: string }) {
  const { t } = useTranslation();
  const code = formatShortCode(shortCode);

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    showToast(
      isCopied
        ? { message: t('entries.detail.codeCopied') }
        : { kind: 'error', message: t('entries.detail.copyFailed') },
    );
  }

  return (
    <Chip
      label={code}
      aria-label={t('entries.detail.copyCode', { code })}
      trailingIcon="copy-outline"
      onPress={copyCode}
    />
  );
}
