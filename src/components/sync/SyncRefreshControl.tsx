import type { ComponentType } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useManualSync } from '../../hooks/sync/useManualSync';
import { usePalette } from '../../theme';

interface SyncRefreshControlProps extends Partial<RefreshControlProps> {
  /** On Android, Gesture Handler's lists yield the pull only to that library's own `RefreshControl`. */
  component?: ComponentType<RefreshControlProps>;
}

/** Pull to sync: `refreshControl={<SyncRefreshControl />}`. On Android the list passes itself in `props`. */
export function SyncRefreshControl({
  component: Control = RefreshControl,
  ...props
}: SyncRefreshControlProps) {
  const palette = usePalette();
  const { isSyncing, startSync } = useManualSync();

  return (
    <Control
      {...props}
      refreshing={isSyncing}
      onRefresh={startSync}
      tintColor={palette.accent.text}
      colors={[palette.accent.text]}
      progressBackgroundColor={palette.raised}
    />
  );
}
