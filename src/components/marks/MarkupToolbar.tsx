import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkupEditor } from '../../hooks/photos/useMarkupEditor';
import { MAX_ZOOM_SCALE } from '../../services/marks/viewport';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { MarkListSheet } from './MarkListSheet';

const ZOOM_FACTOR = 2;

export function MarkupToolbar({ editor }: { editor: MarkupEditor }) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { scale } = editor.viewport;
  return (
    <Row justify="space-between">
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      <IconButton icon="refresh-outline" label={t('markup.rotate')} onPress={editor.rotatePhoto} />
      <IconButton
        icon="remove"
        label={t('markup.zoomOut')}
        disabled={scale <= 1}
        onPress={() => editor.zoomPhoto(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="add"
        label={t('markup.zoomIn')}
        disabled={scale >= MAX_ZOOM_SCALE}
        onPress={() => editor.zoomPhoto(ZOOM_FACTOR)}
      />
      <IconButton icon="list-outline" label={t('markup.list')} onPress={() => setIsListOpen(true)} />
      <MarkListSheet editor={editor} isOpen={isListOpen} onClose={() => setIsListOpen(false)} />
    </Row>
  );
}
