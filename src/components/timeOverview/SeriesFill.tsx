import { transparentize } from 'color2k';
import { useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';
import { getSeriesStyle, PATTERN_TILE_SIZE } from '../../theme/chartSeries';

/** A box in the colour and pattern of one chart series. */
export function SeriesFill({ seriesIndex, style }: { seriesIndex: number; style: ViewStyle }) {
  const palette = usePalette();
  const patternId = useId();
  const { fill, pattern } = getSeriesStyle(seriesIndex);
  return (
    <View
      aria-hidden
      style={[styles.box, { backgroundColor: fill, borderColor: transparentize(palette.onFill, 0.5) }, style]}
    >
      {pattern && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern
              id={patternId}
              patternUnits="userSpaceOnUse"
              width={PATTERN_TILE_SIZE}
              height={PATTERN_TILE_SIZE}
            >
              <Path d={pattern} fill="none" stroke={palette.onFill} strokeOpacity={0.6} strokeWidth={1.2} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', borderRadius: 2, borderWidth: StyleSheet.hairlineWidth, pointerEvents: 'none' },
});
