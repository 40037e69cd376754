import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenFocused } from '../hooks/ui/useIsScreenFocused';
import { createBarHeightStore } from '../stores/barHeightStore';
import { contentColumn, spacing, useStyles, type Palette } from '../theme';
import { ConfirmationSheet } from './ConfirmationSheet';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import { Row } from './Row';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SheetHost } from './SheetHost';
import { ToastView } from './ToastView';

interface ScreenLayoutProps extends ScreenHeaderProps, ScreenBodyProps {
  /** The bottom action bar. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** A row over the bottom of the body, which is padded to scroll clear of it. */
  floating?: ReactNode;
  /** Fills the window behind the header and body, ignoring safe areas. */
  background?: ReactNode;
}

/** The root of every screen. It also hosts the screen's sheets, confirmations and toasts. */
export function Screen({
  onBack,
  onClose,
  headerLeft,
  headerRight,
  footer,
  floating,
  background,
  ...bodyProps
}: ScreenLayoutProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [barHeights] = useState(createBarHeightStore);

  const safeAreaPadding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  // The keyboard covers the home bar, so the bottom inset does not apply while it is open.
  const keyboardOffset = { opened: insets.bottom };
  const floatingOffset = footer ? 0 : insets.bottom + spacing.lg;

  return (
    <View style={styles.screen}>
      <SheetHost>
        {background && <View style={StyleSheet.absoluteFill}>{background}</View>}
        <View style={[styles.layer, safeAreaPadding]}>
          <ScreenHeader onBack={onBack} onClose={onClose} headerLeft={headerLeft} headerRight={headerRight} />
          <View style={styles.layer}>
            <ScreenBody
              {...bodyProps}
              barHeights={barHeights}
              hasFooter={Boolean(footer)}
              floatingOffset={floatingOffset}
            />
            <KeyboardStickyView
              offset={keyboardOffset}
              pointerEvents="box-none"
              style={[styles.overlay, { bottom: floatingOffset }]}
            >
              <View style={styles.overlayColumn}>
                <WhileFocused>
                  <ToastView />
                </WhileFocused>
                <Row
                  gap="md"
                  justify="flex-end"
                  style={styles.floating}
                  onLayout={(event) =>
                    barHeights.setState({ floatingHeight: event.nativeEvent.layout.height })
                  }
                >
                  {floating}
                </Row>
              </View>
            </KeyboardStickyView>
          </View>
          {footer && (
            <KeyboardStickyView offset={keyboardOffset} style={!background && styles.opaque}>
              <View
                style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
                onLayout={(event) => barHeights.setState({ footerHeight: event.nativeEvent.layout.height })}
              >
                {footer}
                <DoubleTapBlocker />
              </View>
            </KeyboardStickyView>
          )}
        </View>
        <WhileFocused>
          <ConfirmationSheet />
        </WhileFocused>
      </SheetHost>
    </View>
  );
}

/** Keeps a change of focus from rendering the screen's body again. */
function WhileFocused({ children }: PropsWithChildren) {
  return useIsScreenFocused() ? children : null;
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    layer: { flex: 1, pointerEvents: 'box-none' },
    overlay: { position: 'absolute', left: 0, right: 0 },
    overlayColumn: { ...contentColumn, gap: spacing.sm, pointerEvents: 'box-none' },
    floating: { pointerEvents: 'box-none' },
    opaque: { backgroundColor: palette.page },
    footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.md },
  });
}
