import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Chip } from '../Chip';

interface TaskFilterChipProps {
  title: string;
  tone: Tone;
  valueLabels: string[];
  onPress: () => void;
}

/** Names a filter and its selected values, as in "Status: To do +1". */
export function TaskFilterChip({ title, valueLabels, ...chipProps }: TaskFilterChipProps) {
  const { t } = useTranslation();
  const [first, ...others] = valueLabels;
  if (first === undefined) return <Chip label={title} {...chipProps} />;

  const value = others.length > 0 ? t('tasks.filters.severalValues', { first, count: others.length }) : first;
  return (
    <Chip isSelected label={t('common.fields.labelWithValue', { label: title, value })} {...chipProps} />
  );
}
