import type { Ref } from 'react';
import { PixelRatio, StyleSheet, Text, View, type TextStyle } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { LINE_HEIGHT, type LabelLayout, type LabelLine } from '../../services/labels/labelLayout';
import { ERROR_CORRECTION_LEVEL } from '../../services/labels/qrCodes';
import { typography } from '../../theme';

/** In em, above and below each line. A text view clips accents and emoji that leave its line box. */
const LINE_PADDING = 0.2;

interface LabelViewProps {
  layout: LabelLayout;
  pointsPerMm: number;
  ref?: Ref<View>;
}

/** Black on opaque white in either theme, and independent of the system font scale, as on paper. */
export function LabelView({ layout, pointsPerMm, ref }: LabelViewProps) {
  const { code, lines } = layout;
  const convertToPoints = (millimetres: number) => PixelRatio.roundToNearestPixel(millimetres * pointsPerMm);

  function getLineStyle({ x, y, fontSize }: LabelLine): TextStyle {
    return {
      left: convertToPoints(x),
      top: convertToPoints(y - fontSize * LINE_PADDING),
      fontSize: fontSize * pointsPerMm,
      lineHeight: convertToPoints(fontSize * (LINE_HEIGHT + 2 * LINE_PADDING)),
    };
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.label, { width: convertToPoints(layout.width), height: convertToPoints(layout.height) }]}
    >
      <View style={[styles.code, { left: convertToPoints(code.x), top: convertToPoints(code.y) }]}>
        <QRCode value={code.payload} size={convertToPoints(code.size)} ecl={ERROR_CORRECTION_LEVEL} />
      </View>
      {lines.map((line, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.line, styles[line.font], getLineStyle(line)]}
        >
          {line.text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { backgroundColor: 'white' },
  code: { position: 'absolute' },
  line: { position: 'absolute', right: 0, color: 'black', textAlign: 'left' },
  regular: { fontWeight: 'normal' },
  bold: { fontWeight: 'bold' },
  mono: { fontFamily: typography.code.fontFamily },
});
