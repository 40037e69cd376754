import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { layOutMarks, MARK_COLORS } from '../../services/marks/markShapes';
import type { PhotoPlacement } from '../../services/marks/photoGeometry';
import { fontFamilies } from '../../theme/typography';
import type { MarkedPhoto } from '../../types/marks';

const THUMBNAIL_MARK_SCALE = 0.4;
// The distance from the middle of a digit to its baseline, in font sizes.
const BASELINE_OFFSET = 0.35;

interface MarkOverlayProps {
  photo: MarkedPhoto;
  placement: PhotoPlacement;
  /** Draws small marks, without numbers. */
  isThumbnail?: boolean;
}

/** Fills its parent, to which `placement` refers. */
export function MarkOverlay({ photo, placement, isThumbnail }: MarkOverlayProps) {
  const { pins, arrows, ringRadius, badgeRadius, fontSize, strokeWidth, outlineWidth } = layOutMarks(
    photo,
    placement,
    isThumbnail ? THUMBNAIL_MARK_SCALE : 1,
  );
  const outline = { stroke: MARK_COLORS.outline, strokeWidth: outlineWidth, strokeOpacity: 0.7 };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {arrows.map(({ id, path }) => (
          <G key={id} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={path} {...outline} />
            <Path testID="arrow" d={path} stroke={MARK_COLORS.arrow} strokeWidth={strokeWidth} />
          </G>
        ))}
        {pins.map(({ id, center: { x, y }, color }) => (
          <G key={id} fill="none">
            <Circle cx={x} cy={y} r={ringRadius} {...outline} />
            <Circle testID="pin" cx={x} cy={y} r={ringRadius} stroke={color} strokeWidth={strokeWidth} />
          </G>
        ))}
        {!isThumbnail &&
          pins.map(({ id, badgeCenter: { x, y }, color, number }) => (
            <G key={id}>
              <Circle cx={x} cy={y} r={badgeRadius} fill={color} stroke={MARK_COLORS.outline} />
              <Text
                x={x}
                y={y + fontSize * BASELINE_OFFSET}
                fill={MARK_COLORS.outline}
                fontFamily={fontFamilies.display}
                fontSize={fontSize}
                textAnchor="middle"
              >
                {number}
              </Text>
            </G>
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
