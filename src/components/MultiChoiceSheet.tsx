import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ChoiceRow, type ChoiceOption } from './ChoiceRow';
import { ListGroup } from './ListGroup';
import { Sheet, type SheetProps } from './Sheet';

interface MultiChoiceSheetProps<Value> extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> {
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  /** Shown if `options` is empty. */
  emptyMessage?: string;
  /** Called on every toggle. */
  onChange: (values: Value[]) => void;
}

export function MultiChoiceSheet<Value extends string | number>({
  options,
  values,
  emptyMessage,
  onChange,
  ...sheetProps
}: MultiChoiceSheetProps<Value>) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.clear')}
            disabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label={t('common.done')} onPress={() => sheetProps.onClose()} />
        </ButtonRow>
      }
    >
      {options.length === 0 ? (
        <AppText color="muted">{emptyMessage}</AppText>
      ) : (
        <ListGroup>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              role="checkbox"
              option={option}
              isChecked={values.includes(option.value)}
              onPress={() => onChange(xor(values, [option.value]))}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
