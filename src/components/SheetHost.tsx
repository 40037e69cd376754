import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface SheetStack {
  topSheetId: string | undefined;
  /** Returns a function that removes the sheet from the stack. */
  pushSheet: (sheetId: string) => () => void;
}

const SheetStackContext = createContext<SheetStack | null>(null);

/**
 * Renders sheets over `children` as ordinary views. Native modals are avoided because iOS drops a modal,
 * share sheet or print dialog that is presented while another modal closes. Each screen has its own host,
 * so sheet content can read the screen's navigation, account and query contexts.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  return (
    <SheetStackContext value={{ topSheetId: sheetIds.at(-1), pushSheet }}>
      <PortalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

export function useHasOpenSheet(): boolean {
  return useContext(SheetStackContext)?.topSheetId !== undefined;
}

/** Keeps the calling sheet on the host's stack while `isOpen`, and returns whether it is on top. */
export function useIsTopSheet(isOpen: boolean): boolean {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('Sheet must be a descendant of Screen');
  const { topSheetId, pushSheet } = stack;
  const sheetId = useId();
  useEffect(() => (isOpen ? pushSheet(sheetId) : undefined), [isOpen, pushSheet, sheetId]);
  return isOpen && topSheetId === sheetId;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
