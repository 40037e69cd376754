import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkupEditor } from '../../hooks/photos/useMarkupEditor';
import { getPartTone } from '../../services/marks/markShapes';
import type { Pin } from '../../types/marks';
import { Chip } from '../Chip';
import { ChoiceSheet } from '../ChoiceSheet';
import { getNumberedPartName } from './describeMarks';

/** Shows the part that `pin` is tied to, and ties it to another. */
export function PinPartChoice({ editor, pin }: { editor: MarkupEditor; pin: Pin }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { parts } = editor;
  const partNumber = parts.findIndex(({ id }) => id === pin.partId) + 1;
  const partName = getNumberedPartName(t, parts, partNumber);
  const title = t('markup.pinnedPart');
  return (
    <>
      <Chip
        label={partName}
        aria-label={t('common.fields.labelWithValue', { label: title, value: partName })}
        tone={getPartTone(partNumber)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        title={title}
        options={parts.map(({ id }, index) => ({
          value: id,
          label: getNumberedPartName(t, parts, index + 1),
        }))}
        value={pin.partId}
        onChange={(partId) => editor.changePinPart(pin, partId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
