import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { darkPalette } from '../theme';
import { createAppMarkSvg } from '../theme/appMark';

const MARK_SVG = createAppMarkSvg();

/** The app icon as a decorative tile, identical in both palettes. */
export function AppMark({ size = 88 }: { size?: number }) {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <SvgXml xml={MARK_SVG} width="84%" height="84%" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: darkPalette.card },
});
