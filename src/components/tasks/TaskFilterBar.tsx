import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskStatus } from '../../../protocol/records/tables';
import type { Tag } from '../../db/rows';
import { DUE_WINDOWS } from '../../services/tasks/dueDates';
import { EMPTY_TASK_FILTERS, hasTaskFilters, type TaskFilters } from '../../services/tasks/taskFilters';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ChoiceSheet } from '../ChoiceSheet';
import { TaskFilterChip } from './TaskFilterChip';
import { MultiChoiceFilter } from './MultiChoiceFilter';
import { getPriorityOptions, getStatusOptions } from './taskAppearance';

interface TaskFilterBarProps {
  filters: TaskFilters;
  /** The statuses that the list can hold. */
  statuses?: readonly TaskStatus[];
  tags: Tag[];
  onChange: (filters: TaskFilters) => void;
}

export function TaskFilterBar({ filters, statuses, tags, onChange }: TaskFilterBarProps) {
  const { t } = useTranslation();
  const [isDueSheetOpen, setIsDueSheetOpen] = useState(false);
  const dueOptions = DUE_WINDOWS.map((value) => ({ value, label: t(`tasks.filters.dueWindows.${value}`) }));

  return (
    <ChipRow>
      {hasTaskFilters(filters) && (
        <Chip
          tone="neutral"
          icon="close"
          label={t('tasks.filters.reset')}
          onPress={() => onChange(EMPTY_TASK_FILTERS)}
        />
      )}
      <MultiChoiceFilter
        title={t('tasks.fields.status')}
        tone="accent"
        options={getStatusOptions(t, statuses)}
        values={filters.statuses}
        onChange={(statuses) => onChange({ ...filters, statuses })}
      />
      <MultiChoiceFilter
        title={t('tasks.fields.priority')}
        tone="primary"
        options={getPriorityOptions(t)}
        values={filters.priorities}
        onChange={(priorities) => onChange({ ...filters, priorities })}
      />
      <TaskFilterChip
        title={t('tasks.filters.due')}
        tone="danger"
        valueLabels={filters.dueWindow ? [t(`tasks.filters.dueWindows.${filters.dueWindow}`)] : []}
        onPress={() => setIsDueSheetOpen(true)}
      />
      <ChoiceSheet
        title={t('tasks.fields.dueDate')}
        isOpen={isDueSheetOpen}
        onClose={() => setIsDueSheetOpen(false)}
        options={[{ value: null, label: t('tasks.filters.anyDueDate') }, ...dueOptions]}
        value={filters.dueWindow}
        onChange={(dueWindow) => onChange({ ...filters, dueWindow })}
      />
      <MultiChoiceFilter
        title={t('tasks.filters.tag')}
        tone="warning"
        options={tags.map((tag) => ({
          value: tag.id,
          label: tag.name,
          icon: 'pricetag',
          hexColor: tag.color,
        }))}
        values={filters.tagIds}
        emptyMessage={t('tasks.filters.noTags')}
        onChange={(tagIds) => onChange({ ...filters, tagIds })}
      />
    </ChipRow>
  );
}
