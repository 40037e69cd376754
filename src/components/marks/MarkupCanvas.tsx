import { transparentize } from 'color2k';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Attachment } from '../../db/rows';
import type { MarkupEditor } from '../../hooks/photos/useMarkupEditor';
import { useMarkupGestures } from '../../hooks/photos/useMarkupGestures';
import { listHandles, TOUCH_RADIUS } from '../../services/marks/markEditing';
import { MARK_COLORS, numberPins } from '../../services/marks/markShapes';
import { radii } from '../../theme';
import { Photo } from '../photos/Photo';
import { MarkOverlay } from './MarkOverlay';

export function MarkupCanvas({ editor, attachment }: { editor: MarkupEditor; attachment?: Attachment }) {
  const { t } = useTranslation();
  const { photo, parts, placement, viewport, selectedHandles } = editor;
  const { gesture, shownPhoto } = useMarkupGestures(editor);
  const transform = [{ translateX: viewport.x }, { translateY: viewport.y }, { scale: viewport.scale }];
  const handles = listHandles(shownPhoto, placement).filter(
    ({ markId }) => markId === selectedHandles[0]?.markId,
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('markup.canvas')}
        collapsable={false}
        style={styles.canvas}
        onLayout={(event) => editor.setFrame(event.nativeEvent.layout)}
      >
        {/* The marks are drawn outside the zoomed view, so that they keep their size. */}
        <Photo
          photo={{ ...attachment, ...photo, pins: [], arrows: [] }}
          size="full"
          style={[styles.photo, { transform }]}
        />
        {handles.map(({ end, point }) => (
          <View
            key={end ?? 'pin'}
            style={[styles.handle, { left: point.x - TOUCH_RADIUS, top: point.y - TOUCH_RADIUS }]}
          />
        ))}
        <MarkOverlay photo={numberPins(shownPhoto, parts)} placement={placement} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
  handle: {
    position: 'absolute',
    width: TOUCH_RADIUS * 2,
    height: TOUCH_RADIUS * 2,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: MARK_COLORS.arrow,
    backgroundColor: transparentize(MARK_COLORS.outline, 0.7),
  },
});
