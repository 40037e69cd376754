import { zip } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TAG_COLORS } from '../../services/tags/draftTags';
import { radii, spacing } from '../../theme';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** In the order of `TAG_COLORS`. */
const COLOR_NAMES = ['yellow', 'mint', 'orange', 'blue', 'violet', 'pink', 'green', 'red'] as const;

export function TagColorField({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const { t } = useTranslation();
  return (
    <Field label={t('tags.color')}>
      <View role="radiogroup" aria-label={t('tags.color')} style={styles.swatches}>
        {zip(TAG_COLORS, COLOR_NAMES).map(([color, name]) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`tags.colors.${name}`)}
            aria-checked={color === value}
            style={[styles.swatch, { backgroundColor: color }]}
            onPress={() => onChange(color)}
          >
            {color === value && <Icon name="checkmark" size={26} color="onFill" />}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
