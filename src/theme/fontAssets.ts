// Imports by subpath keep the other weights and icon sets out of the bundle.
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.display]: Fredoka_600SemiBold,
  [fontFamilies.extendedDisplay]: Nunito_800ExtraBold,
  [fontFamilies.mono]: JetBrainsMono_500Medium,
  ...Ionicons.font,
};
