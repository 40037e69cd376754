import { useState } from 'react';
import type { Tone } from '../../theme';
import type { ChoiceOption } from '../ChoiceRow';
import { MultiChoiceSheet } from '../MultiChoiceSheet';
import { TaskFilterChip } from './TaskFilterChip';

interface MultiChoiceFilterProps<Value> {
  title: string;
  tone: Tone;
  options: ChoiceOption<Value>[];
  values: Value[];
  emptyMessage?: string;
  onChange: (values: Value[]) => void;
}

export function MultiChoiceFilter<Value extends string>({
  tone,
  ...sheetProps
}: MultiChoiceFilterProps<Value>) {
  const { title, options, values } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);

  return (
    <>
      <TaskFilterChip title={title} tone={tone} valueLabels={valueLabels} onPress={() => setIsOpen(true)} />
      <MultiChoiceSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
