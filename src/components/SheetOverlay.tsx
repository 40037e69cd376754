import { Pressable, StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetAnimation } from '../hooks/ui/useSheetAnimation';
import { radii, sizes, spacing, useStyles, type Palette } from '../theme';
import { SheetContent, type SheetContentProps } from './SheetContent';

interface SheetOverlayProps extends SheetContentProps {
  isOpen: boolean;
  isTopSheet: boolean;
  onClose: () => void;
  onExited: () => void;
}

export function SheetOverlay({ isOpen, isTopSheet, onClose, onExited, ...contentProps }: SheetOverlayProps) {
  const styles = useStyles(createStyles);
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { dragGesture, scrimStyle, panelStyle, touchBlockerStyle, measurePanel } = useSheetAnimation({
    isOpen,
    onClose,
    onExited,
  });
  // The value is negative while the keyboard is visible.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const bottomPadding = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value),
  }));

  return (
    <View
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingTop: topInset + spacing.xl }, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={contentProps.title}
        onLayout={measurePanel}
        style={[styles.panel, panelStyle, bottomPadding]}
      >
        <SheetContent {...contentProps} isOpen={isOpen} onClose={onClose} dragGesture={dragGesture} />
        {/* Covers a moving sheet, so a double tap on a menu item cannot accept its confirmation. */}
        <Animated.View style={[styles.touchBlocker, touchBlockerStyle]} />
      </Animated.View>
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    overlay: {
      position: 'absolute',
      inset: 0,
      justifyContent: 'flex-end',
      alignItems: 'center',
      overflow: 'hidden',
    },
    closing: { pointerEvents: 'none' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    touchBlocker: { position: 'absolute', top: 0, left: 0, right: 0 },
    panel: {
      flexShrink: 1,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: palette.page,
    },
  });
}
