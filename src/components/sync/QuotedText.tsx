import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

/** The user's own text under a label. A long text starts collapsed. */
export function QuotedText({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View style={styles.quote}>
      <AppText variant="overline" color="muted">
        {label}
      </AppText>
      <AppText
        selectable
        color={text ? 'default' : 'muted'}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text || t('sync.quote.empty')}
      </AppText>
      {isLong && (
        <Button
          variant="link"
          label={t(isExpanded ? 'sync.quote.showLess' : 'sync.quote.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    quote: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.thumbnail,
      backgroundColor: palette.page,
    },
  });
}
