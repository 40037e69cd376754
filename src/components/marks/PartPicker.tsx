import { useTranslation } from 'react-i18next';
import type { MarkupEditor } from '../../hooks/photos/useMarkupEditor';
import { getPartTone } from '../../services/marks/markShapes';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { getNumberedPartName } from './describeMarks';

/** Chooses the part that the next pins are tied to. */
export function PartPicker({ editor }: { editor: MarkupEditor }) {
  const { t } = useTranslation();
  const { parts, activePart, tool } = editor;
  return (
    <ChipRow>
      <Chip icon="add" tone="neutral" label={t('parts.add')} onPress={editor.requestPart} />
      {parts.map((part, index) => (
        <Chip
          key={part.id}
          role="radio"
          isSelected={tool === 'pin' && part.id === activePart?.id}
          tone={getPartTone(index + 1)}
          label={getNumberedPartName(t, parts, index + 1)}
          onPress={() => editor.activatePart(part.id)}
        />
      ))}
    </ChipRow>
  );
}
