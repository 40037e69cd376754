import { Portal } from '@gorhom/portal';
import { useCallback, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBackButton } from '../hooks/ui/useAndroidBackButton';
import { useIsScreenFocused } from '../hooks/ui/useIsScreenFocused';
import type { SheetContentProps } from './SheetContent';
import { useIsTopSheet } from './SheetHost';
import { SheetOverlay } from './SheetOverlay';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * Declare it anywhere inside a `Screen`. The portal delivers props one render late, so keep the state of
 * a text input in a component inside the sheet, or use `FormTextField`.
 */
export function Sheet(props: SheetProps) {
  // The sheet stays mounted until its exit animation ends.
  const [isMounted, setIsMounted] = useState(props.isOpen);
  const unmountSheet = useCallback(() => setIsMounted(false), []);
  if (props.isOpen && !isMounted) setIsMounted(true);

  return isMounted ? <MountedSheet {...props} onExited={unmountSheet} /> : null;
}

function MountedSheet(props: SheetProps & { onExited: () => void }) {
  const { isOpen, onClose } = props;
  // The portal host lists sheets without keys, so a closing sheet would remount the one opened after it.
  const overlayKey = useId();
  const isTopSheet = useIsTopSheet(isOpen);
  const isScreenFocused = useIsScreenFocused();
  useAndroidBackButton(isTopSheet && isScreenFocused, onClose);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Portal>
      <SheetOverlay key={overlayKey} {...props} isTopSheet={isTopSheet} />
    </Portal>
  );
}
