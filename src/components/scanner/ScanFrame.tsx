import { useEffect, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing, usePalette, type Tone } from '../../theme';

const MAX_FRAME_SIZE = 280;
const STROKE_WIDTH = 3;
const SWEEP_PERIOD_MS = 3200;

interface ScanFrameProps {
  ref: Ref<View>;
  tone: Tone;
  isScanning: boolean;
}

/** The square to aim with. The line moves while `isScanning`. */
export function ScanFrame({ ref, tone, isScanning }: ScanFrameProps) {
  const color = usePalette()[tone].fill;
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.62, height * 0.32, MAX_FRAME_SIZE);
  return (
    <View ref={ref} aria-hidden style={[styles.frame, { width: size, height: size, borderColor: color }]}>
      {isScanning && <SweepLine color={color} amplitude={size / 2 - spacing.xl} />}
    </View>
  );
}

/** With reduced motion the phase jumps to its end, which leaves the line centred. */
function SweepLine({ color, amplitude }: { color: string; amplitude: number }) {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(2 * Math.PI, { duration: SWEEP_PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [phase]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.sin(phase.get()) * amplitude }],
  }));
  return <Animated.View style={[styles.line, { backgroundColor: color }, sweepStyle]} />;
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderWidth: STROKE_WIDTH, borderRadius: radii.sheet },
  line: { height: STROKE_WIDTH, marginHorizontal: spacing.md, borderRadius: radii.capsule },
});
