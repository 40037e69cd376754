import { StyleSheet, type TextStyle } from 'react-native';
import { getForegroundColor, type ForegroundColor, type Palette } from './palettes';
import { useStyles } from './useStyles';

/** Returns one shared style object for each colour, so that no text or icon creates its own. */
export function useForegroundStyle(color: ForegroundColor): TextStyle {
  return useStyles(createStyles)[color];
}

function createStyles(palette: Palette): Record<ForegroundColor, TextStyle> {
  const createStyle = (color: ForegroundColor) => ({ color: getForegroundColor(palette, color) });
  return StyleSheet.create({
    default: createStyle('default'),
    muted: createStyle('muted'),
    onFill: createStyle('onFill'),
    primary: createStyle('primary'),
    accent: createStyle('accent'),
    warning: createStyle('warning'),
    danger: createStyle('danger'),
    neutral: createStyle('neutral'),
  });
}
