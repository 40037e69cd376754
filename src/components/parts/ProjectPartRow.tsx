import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPart, formatTorque } from '../../i18n/formatPart';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import type { ProjectPart } from '../../services/parts/partQueries';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

interface ProjectPartRowProps extends ProjectPart {
  onOpen: (entryId: string) => void;
}

export const ProjectPartRow = memo(function ProjectPartRow({
  part,
  entry,
  taskTitle,
  onOpen,
}: ProjectPartRowProps) {
  const { t } = useTranslation();
  const step = t('entries.step', { number: formatStepNumber(entry) });
  return (
    <ListGroup>
      <ListRow
        label={part ? formatPart(t, part) : step}
        value={part?.torque ? formatTorque(t, part.torque) : undefined}
        description={part ? `${step} · ${taskTitle}` : taskTitle}
        onPress={() => onOpen(entry.id)}
      />
    </ListGroup>
  );
});
