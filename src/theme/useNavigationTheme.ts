import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { Palette } from './palettes';
import { useStyles } from './useStyles';

export function useNavigationTheme(): Theme {
  return useStyles(createNavigationTheme);
}

function createNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent.text,
      background: palette.page,
      card: palette.page,
      text: palette.text,
      border: palette.border,
      notification: palette.danger.fill,
    },
  };
}
