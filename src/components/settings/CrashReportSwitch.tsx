import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../hooks/useErrorHandlers';
import type { CrashCollection } from '../../types/device';
import { SwitchRow } from '../SwitchRow';

export function CrashReportSwitch({ collection }: { collection: CrashCollection }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [isEnabled, setIsEnabled] = useState(collection.isEnabled);
  const refreshValue = useCallback(() => setIsEnabled(collection.isEnabled()), [collection]);
  // Settings and the privacy page both show this switch.
  useFocusEffect(refreshValue);

  return (
    <SwitchRow
      icon="bug-outline"
      label={t('privacy.crashReports.label')}
      description={t('privacy.crashReports.description')}
      value={isEnabled}
      onChange={(value) => collection.setEnabled(value).then(refreshValue, showError)}
    />
  );
}
