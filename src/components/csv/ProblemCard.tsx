import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../protocol/limits';
import { TASK_PRIORITIES, TASK_STATUSES } from '../../../protocol/records/tables';
import type { RowProblem } from '../../services/csv/previewImport';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';
import { shortenCell } from './shortenCell';

function describeProblem(t: TFunction, kind: RowProblem['kind'], cell: string): string {
  switch (kind) {
    case 'missingTitle':
      return t('validation.required', { field: t('tasks.fields.title') });
    case 'title':
      return t('validation.maxLength', { field: t('tasks.fields.title'), count: LIMITS.taskTitleLength });
    case 'notes':
      return t('validation.maxLength', { field: t('tasks.fields.notes'), count: LIMITS.taskNotesLength });
    case 'status': {
      const values = TASK_STATUSES.map((status) => t(`tasks.statuses.${status}`)).join(', ');
      return t('csv.problems.unknownValue', { cell, values });
    }
    case 'priority': {
      const values = TASK_PRIORITIES.map((priority) => t(`tasks.priorities.${priority}`)).join(', ');
      return t('csv.problems.unknownValue', { cell, values });
    }
    default:
      return t(`csv.problems.${kind}`, { cell });
  }
}

export function ProblemCard({ problem: { rowNumber, kind, cell } }: { problem: RowProblem }) {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <IconLabel icon="alert-circle" color="danger" label={t('csv.problems.row', { rowNumber })} />
      <AppText>{describeProblem(t, kind, shortenCell(cell))}</AppText>
    </Card>
  );
}
