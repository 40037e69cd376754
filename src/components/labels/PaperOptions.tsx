import { useTranslation } from 'react-i18next';
import { usePrintSettings } from '../../hooks/labels/usePrintSettings';
import { useItemSheet } from '../../hooks/ui/useItemSheet';
import { countSlots } from '../../services/labels/labelStock';
import { countPages } from '../../services/labels/printSettings';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { AlignmentSheet } from './AlignmentSheet';
import { SlotSheet } from './SlotSheet';
import { StockSheet } from './StockSheet';

/** The rows for paper, start slot and alignment, each with its sheet. */
export function PaperOptions({ labelCount }: { labelCount: number }) {
  const { t } = useTranslation();
  const { settings, setup, updateSettings, updateStockState } = usePrintSettings();
  const { item: sheetName, openSheet, sheetProps } = useItemSheet<'stock' | 'slot' | 'alignment'>();
  const { stock, firstSlotIndex, offset } = setup;
  const hasOffset = offset.x !== 0 || offset.y !== 0;

  return (
    <>
      <ListGroup>
        <ListRow
          label={t('labels.stock.title')}
          value={t(`labels.stock.names.${settings.stockId}`)}
          onPress={() => openSheet('stock')}
        />
        {stock.kind === 'sheet' && (
          <ListRow
            label={t('labels.slots.startAt')}
            value={t('labels.slots.position', { slot: firstSlotIndex + 1, slotCount: countSlots(stock) })}
            onPress={() => openSheet('slot')}
          />
        )}
        <ListRow
          label={t('labels.alignment.title')}
          value={hasOffset ? t('labels.alignment.summary', { ...offset }) : t('labels.alignment.none')}
          onPress={() => openSheet('alignment')}
        />
      </ListGroup>
      {/* On iOS, expo-print preselects double-sided printing and has no option for it. */}
      {stock.kind !== 'roll' && countPages(setup, labelCount) > 1 && (
        <Notice message={t('labels.singleSided')} />
      )}
      {sheetName === 'stock' && (
        <StockSheet
          {...sheetProps}
          value={settings.stockId}
          sizeName={settings.sizeName}
          onChange={(stockId) => updateSettings({ stockId })}
        />
      )}
      {sheetName === 'slot' && (
        <SlotSheet
          {...sheetProps}
          setup={setup}
          labelCount={labelCount}
          onChange={(slotIndex) => updateStockState({ firstSlotIndex: slotIndex })}
        />
      )}
      {sheetName === 'alignment' && (
        <AlignmentSheet
          {...sheetProps}
          setup={setup}
          onChange={(newOffset) => updateStockState({ offset: newOffset })}
        />
      )}
    </>
  );
}
