import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  DEFAULT_PRINT_SETTINGS,
  getPageSetup,
  loadPrintSettings,
  mergeStockState,
  savePrintSettings,
  type PrintSettings,
  type StockState,
} from '../../services/labels/printSettings';
import { useErrorToast } from '../useErrorHandlers';
import { useServices } from '../useServices';

const QUERY_KEY = ['printSettings'];

/** The remembered paper, size, copy count, start slot and alignment. Every change is saved at once. */
export function usePrintSettings() {
  const { preferences } = useServices();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const { data: settings = DEFAULT_PRINT_SETTINGS, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadPrintSettings(preferences),
    meta: { isSnapshot: true },
  });

  function applyUpdate(update: (current: PrintSettings) => PrintSettings): void {
    const updatedSettings = update(queryClient.getQueryData<PrintSettings>(QUERY_KEY) ?? settings);
    queryClient.setQueryData(QUERY_KEY, updatedSettings);
    savePrintSettings(preferences, updatedSettings).catch(showError);
  }

  return {
    isLoading: isPending,
    settings,
    setup: getPageSetup(settings),
    updateSettings: (changes: Partial<PrintSettings>) =>
      applyUpdate((current) => ({ ...current, ...changes })),
    /** Applies to the stock of this render, even if the user has chosen another by the time of the call. */
    updateStockState: (changes: Partial<StockState>) =>
      applyUpdate((current) => mergeStockState(current, settings.stockId, changes)),
  };
}
