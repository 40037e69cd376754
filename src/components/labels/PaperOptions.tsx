import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrintSettings } from '../../hooks/labels/usePrintSettings';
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
  const [openSheet, setOpenSheet] = useState<'stock' | 'slot' | 'alignment' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { stock, firstSlotIndex, offset } = setup;
  const hasOffset = offset.x !== 0 || offset.y !== 0;

  return (
    <>
      <ListGroup>
        <ListRow
          label={t('labels.stock.title')}
          value={t(`labels.stock.names.${settings.stockId}`)}
          onPress={() => setOpenSheet('stock')}
        />
        {stock.kind === 'sheet' && (
          <ListRow
            label={t('labels.slots.startAt')}
            value={t('labels.slots.position', { slot: firstSlotIndex + 1, slotCount: countSlots(stock) })}
            onPress={() => setOpenSheet('slot')}
          />
        )}
        <ListRow
          label={t('labels.alignment.title')}
          value={hasOffset ? t('labels.alignment.summary', { ...offset }) : t('labels.alignment.none')}
          onPress={() => setOpenSheet('alignment')}
        />
      </ListGroup>
      {/* On iOS, expo-print preselects double-sided printing and has no option for it. */}
      {stock.kind !== 'roll' && countPages(setup, labelCount) > 1 && (
        <Notice message={t('labels.singleSided')} />
      )}
      <StockSheet
        isOpen={openSheet === 'stock'}
        onClose={closeSheet}
        value={settings.stockId}
        sizeName={settings.sizeName}
        onChange={(stockId) => updateSettings({ stockId })}
      />
      <SlotSheet
        isOpen={openSheet === 'slot'}
        onClose={closeSheet}
        setup={setup}
        labelCount={labelCount}
        onChange={(slotIndex) => updateStockState({ firstSlotIndex: slotIndex })}
      />
      <AlignmentSheet
        isOpen={openSheet === 'alignment'}
        onClose={closeSheet}
        setup={setup}
        onChange={(newOffset) => updateStockState({ offset: newOffset })}
      />
    </>
  );
}
