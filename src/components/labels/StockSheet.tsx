import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  countSlots,
  getStock,
  STOCK_IDS,
  STOCK_KINDS,
  type LabelSizeName,
  type StockId,
} from '../../services/labels/labelStock';
import { ChoiceRow } from '../ChoiceRow';
import { ListGroup } from '../ListGroup';
import { SectionTitle } from '../SectionTitle';
import { Sheet, type SheetProps } from '../Sheet';

interface StockSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  value: StockId;
  sizeName: LabelSizeName;
  onChange: (stockId: StockId) => void;
}

export function StockSheet({ value, sizeName, onChange, isOpen, onClose }: StockSheetProps) {
  const { t } = useTranslation();

  function describeStock(stockId: StockId): string {
    const stock = getStock(stockId, sizeName);
    if (stock.kind === 'roll') return t('labels.dimensions', { ...stock.page });
    const dimensions = t('labels.dimensions', { ...stock.label });
    return t('labels.stock.perPage', { dimensions, slotCount: countSlots(stock) });
  }

  function selectStock(stockId: StockId): void {
    onClose();
    onChange(stockId);
  }

  return (
    <Sheet title={t('labels.stock.title')} isOpen={isOpen} onClose={onClose}>
      {STOCK_KINDS.map((kind) => (
        <Fragment key={kind}>
          <SectionTitle title={t(`labels.stock.kinds.${kind}`)} />
          <View role="radiogroup" aria-label={t(`labels.stock.kinds.${kind}`)}>
            <ListGroup>
              {STOCK_IDS.filter((stockId) => getStock(stockId, sizeName).kind === kind).map((stockId) => (
                <ChoiceRow
                  key={stockId}
                  role="radio"
                  option={{
                    value: stockId,
                    label: t(`labels.stock.names.${stockId}`),
                    description: describeStock(stockId),
                  }}
                  isChecked={stockId === value}
                  onPress={() => selectStock(stockId)}
                />
              ))}
            </ListGroup>
          </View>
        </Fragment>
      ))}
    </Sheet>
  );
}
