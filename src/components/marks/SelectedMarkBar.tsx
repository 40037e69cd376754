import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import type { MarkupEditor } from '../../hooks/photos/useMarkupEditor';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { describeMarks } from './describeMarks';

// In points on screen, so zooming in gives finer steps.
const STEP = 8;
const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', offset: { x: -STEP, y: 0 } },
  { name: 'up', icon: 'arrow-up', offset: { x: 0, y: -STEP } },
  { name: 'down', icon: 'arrow-down', offset: { x: 0, y: STEP } },
  { name: 'right', icon: 'arrow-forward', offset: { x: STEP, y: 0 } },
] as const;

export function SelectedMarkBar({ editor, markId }: { editor: MarkupEditor; markId: string }) {
  const { t } = useTranslation();
  const mark = describeMarks(t, editor).find(({ id }) => id === markId);
  useAnnouncement(mark && t('common.fields.labelWithValue', { label: mark.name, value: mark.position }));
  return (
    <Row role="toolbar" aria-label={mark?.name} justify="space-between">
      {DIRECTIONS.map(({ name, icon, offset }) => (
        <IconButton
          key={name}
          variant="accent"
          icon={icon}
          label={t(`markup.move.${name}`)}
          onPress={() => editor.nudgeMark(markId, offset)}
        />
      ))}
      <IconButton
        variant="danger"
        icon="trash-outline"
        label={t('markup.remove')}
        onPress={() => editor.deleteMark(markId)}
      />
    </Row>
  );
}
