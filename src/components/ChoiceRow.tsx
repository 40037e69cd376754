import { useToneColors, type ToneProps } from '../theme';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

const INDICATOR_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export interface ChoiceOption<Value> extends ToneProps {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  option: ChoiceOption<unknown>;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, option, isChecked, onPress }: ChoiceRowProps) {
  const { text: color } = useToneColors(option);
  const { checked, unchecked } = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      label={option.label}
      description={option.description}
      leading={option.icon && <Icon name={option.icon} size={22} style={{ color }} />}
      trailing={
        <Icon name={isChecked ? checked : unchecked} size={24} color={isChecked ? 'accent' : 'muted'} />
      }
      onPress={onPress}
    />
  );
}
