import { View } from 'react-native';
import { ChoiceRow, type ChoiceOption } from './ChoiceRow';
import { ListGroup } from './ListGroup';
import { Sheet, type SheetProps } from './Sheet';

interface ChoiceSheetProps<Value> extends Pick<SheetProps, 'title' | 'isOpen' | 'onClose' | 'footer'> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Closes when an option is selected. */
export function ChoiceSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListGroup>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              role="radio"
              option={option}
              isChecked={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}
