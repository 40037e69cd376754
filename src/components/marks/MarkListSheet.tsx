import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { MarkupEditor } from '../../hooks/photos/useMarkupEditor';
import { getPartTone } from '../../services/marks/markShapes';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { RingBadge } from '../RingBadge';
import { Sheet, type SheetProps } from '../Sheet';
import { describeMarks } from './describeMarks';

interface MarkListSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  editor: MarkupEditor;
}

/** Adds and selects marks without a gesture on the photo, as a screen reader needs. */
export function MarkListSheet({ editor, isOpen, onClose }: MarkListSheetProps) {
  const { t } = useTranslation();
  const marks = sortBy(describeMarks(t, editor), [(mark) => mark.partNumber ?? Infinity]);

  function closeAfter(runCommand: () => void): void {
    runCommand();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('markup.list')} onClose={onClose}>
      {marks.length > 0 && (
        <ListGroup>
          {marks.map(({ id, name, position, partNumber }) => (
            <ListRow
              key={id}
              label={name}
              description={position}
              leading={
                partNumber ? (
                  <RingBadge label={partNumber} tone={getPartTone(partNumber)} />
                ) : (
                  <RingBadge icon="arrow-forward" tone="neutral" />
                )
              }
              onPress={() => closeAfter(() => editor.selectMark(id))}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="locate-outline"
          label={t('markup.addPin')}
          trailing={null}
          onPress={() => closeAfter(editor.addCenteredPin)}
        />
        <ListRow
          icon="arrow-forward"
          label={t('markup.addArrow')}
          trailing={null}
          onPress={() => closeAfter(editor.addCenteredArrow)}
        />
      </ListGroup>
    </Sheet>
  );
}
