import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useManualSync } from '../../hooks/useManualSync';
import { usePalette } from '../../theme';

/** Pull to sync: `refreshControl={<SyncRefreshControl />}`. On Android the list passes itself in `props`. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>) {
  const palette = usePalette();
  const { isSyncing, startSync } = useManualSync();

  return (
    <RefreshControl
      {...props}
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={palette.accent.text}
      colors={[palette.accent.text]}
      progressBackgroundColor={palette.raised}
    />
  );
}
