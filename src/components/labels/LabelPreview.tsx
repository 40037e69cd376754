import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LabelLayout } from '../../services/labels/labelLayout';
import { radii, sizes, spacing, useStyles, type Palette } from '../../theme';
import { LabelView } from './LabelView';

/** The label, scaled to the width of the page. */
export function LabelPreview({ layout }: { layout: LabelLayout }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const columnWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.page;
  const [width, setWidth] = useState(columnWidth);
  return (
    <View
      accessible
      role="img"
      aria-label={t('labels.preview', { text: layout.lines.map((line) => line.text).join(' ') })}
      style={styles.frame}
      // A covered screen can report a width of 0.
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || columnWidth)}
    >
      <LabelView layout={layout} pointsPerMm={(width - 2 * sizes.border) / layout.width} />
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radii.thumbnail,
      borderWidth: sizes.border,
      borderColor: palette.border,
    },
  });
}
