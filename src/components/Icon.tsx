import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useForegroundStyle, type ForegroundColor } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the enclosing control or adjacent text carries the name. */
export function Icon({ name, size = 20, color = 'default', style }: IconProps) {
  const colorStyle = useForegroundStyle(color);
  // `UiProvider` has loaded the font. `<Ionicons>` would check that again, in two more components per icon.
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, colorStyle, { fontSize: size }, style]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: {
    fontFamily: Ionicons.getFontFamily(),
    fontWeight: 'normal',
    fontStyle: 'normal',
    userSelect: 'none',
  },
});
