import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';
import { getForegroundColor, usePalette, type ForegroundColor } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the enclosing control or adjacent text carries the name. */
export function Icon({ name, size = 20, color = 'default', style }: IconProps) {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={getForegroundColor(palette, color)} style={style} />
  );
}
