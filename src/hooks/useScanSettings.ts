import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  DEFAULT_SCAN_SETTINGS,
  loadScanSettings,
  saveScanSettings,
  type ScanSettings,
} from '../services/scanner/scanSettings';
import { useErrorToast } from './useErrorHandlers';
import { useServices } from './useServices';

const QUERY_KEY = ['scanSettings'];

export function useScanSettings() {
  const { preferences } = useServices();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const { data: settings = DEFAULT_SCAN_SETTINGS } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadScanSettings(preferences),
    meta: { isSnapshot: true },
  });

  function updateSettings(changes: Partial<ScanSettings>): void {
    const updatedSettings = { ...settings, ...changes };
    queryClient.setQueryData(QUERY_KEY, updatedSettings);
    saveScanSettings(preferences, updatedSettings).catch(showError);
  }

  return { settings, updateSettings };
}
