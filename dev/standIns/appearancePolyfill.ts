import { Appearance } from 'react-native';

// react-native-web has no setColorScheme. The CSS property themes the browser's own controls.
Appearance.setColorScheme = (colorScheme) => {
  document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
};
