import { chunk, range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countSlots } from '../../services/labels/labelStock';
import type { PageSetup } from '../../services/labels/printSettings';
import { sizes, spacing, useStyles, type Palette } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Sheet, type SheetProps } from '../Sheet';
import { Touchable } from '../Touchable';

const TEXT_COLORS = { used: 'muted', first: 'onFill', filled: 'accent', free: 'default' } as const;

interface SlotSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  setup: PageSetup;
  labelCount: number;
  onChange: (firstSlotIndex: number) => void;
}

function getSlotState(
  slotIndex: number,
  firstSlotIndex: number,
  labelCount: number,
): keyof typeof TEXT_COLORS {
  if (slotIndex < firstSlotIndex) return 'used';
  if (slotIndex === firstSlotIndex) return 'first';
  return slotIndex < firstSlotIndex + labelCount ? 'filled' : 'free';
}

/** A map of the label sheet, on which the user taps the first free slot. */
export function SlotSheet({ setup, labelCount, onChange, isOpen, onClose }: SlotSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { stock, firstSlotIndex } = setup;

  function selectSlot(slotIndex: number): void {
    onClose();
    onChange(slotIndex);
  }

  function renderSlot(slotIndex: number) {
    const state = getSlotState(slotIndex, firstSlotIndex, labelCount);
    return (
      <Touchable
        key={slotIndex}
        role="radio"
        aria-label={t('labels.slots.slot', { slot: slotIndex + 1 })}
        aria-checked={state === 'first'}
        style={[styles.slot, styles[state]]}
        onPress={() => selectSlot(slotIndex)}
      >
        {(state === 'first' || state === 'filled') && (
          <Icon name="qr-code" size={14} color={TEXT_COLORS[state]} />
        )}
        <AppText variant="label" color={TEXT_COLORS[state]} maxFontSizeMultiplier={1.3}>
          {slotIndex + 1}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('labels.slots.title')} isOpen={isOpen} onClose={onClose}>
      <AppText variant="caption" color="muted">
        {t('labels.slots.message')}
      </AppText>
      <View role="radiogroup" aria-label={t('labels.slots.title')} style={styles.grid}>
        {chunk(range(countSlots(stock)), stock.columnCount).map((slotIndexes, rowIndex) => (
          <Row key={rowIndex} gap="xs">
            {slotIndexes.map(renderSlot)}
          </Row>
        ))}
      </View>
    </Sheet>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    grid: { gap: spacing.xs },
    slot: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: spacing.sm,
      borderWidth: sizes.border,
      borderColor: palette.border,
    },
    used: { backgroundColor: palette.page, borderStyle: 'dashed' },
    first: { backgroundColor: palette.accent.fill, borderColor: palette.accent.fill },
    filled: { backgroundColor: palette.accent.tint, borderColor: palette.accent.text },
    free: { backgroundColor: palette.card },
  });
}
