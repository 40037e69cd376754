import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import type { Point } from '../../../protocol/records/partValues';
import {
  addArrow,
  findHandle,
  moveMark,
  TOUCH_RADIUS,
  type MarkHandle,
} from '../../services/marks/markEditing';
import { containsPoint, getDistance, toFramePoint, toPhotoPoint } from '../../services/marks/photoGeometry';
import type { DraftPhoto } from '../../types/drafts';
import { useAccount } from '../useAccount';
import type { MarkupEditor } from './useMarkupEditor';

// A gloved finger rolls and lingers more than a bare one.
const MIN_DRAG_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 1000;

interface Drag {
  start: Point;
  handle: MarkHandle | undefined;
}

/** A drag moves the mark under it, or else draws an arrow or pans, by tool. Two fingers zoom and pan. */
export function useMarkupGestures(editor: MarkupEditor) {
  const { photo, placement, tool } = editor;
  const { random } = useAccount();
  const dragRef = useRef<Drag | null>(null);
  const focalPointRef = useRef<Point | null>(null);
  const [previewPhoto, setPreviewPhoto] = useState<DraftPhoto | null>(null);

  /** Returns `null` if the drag changes no mark. */
  function applyDrag({ start, handle }: Drag, end: Point): DraftPhoto | null {
    if (handle) return moveMark(photo, handle, { x: end.x - start.x, y: end.y - start.y }, placement);
    const tail = toPhotoPoint(start, placement);
    const head = toPhotoPoint(end, placement);
    const length = getDistance(toFramePoint(tail, placement), toFramePoint(head, placement));
    if (tool !== 'arrow' || length < TOUCH_RADIUS) return null;
    return addArrow(photo, { id: random.createUuid(), tail, head });
  }

  const handleTap = useLatestCallback((point: Point) => {
    const handle = findHandle(photo, point, placement);
    if (handle || editor.selectedHandles.length > 0) editor.selectMark(handle?.markId);
    else if (tool === 'pin' && containsPoint(placement, point)) editor.dropPin(point);
  });

  const beginDrag = useLatestCallback(({ x, y }: Point) => {
    dragRef.current = { start: { x, y }, handle: findHandle(photo, { x, y }, placement) };
  });

  const updateDrag = useLatestCallback((event: Point & { changeX: number; changeY: number }) => {
    const drag = dragRef.current;
    if (!drag) return;
    if (drag.handle || tool === 'arrow') setPreviewPhoto(applyDrag(drag, event));
    else editor.panPhoto({ x: event.changeX, y: event.changeY });
  });

  const endDrag = useLatestCallback((point: Point, isCompleted: boolean) => {
    const draggedPhoto = isCompleted && dragRef.current && applyDrag(dragRef.current, point);
    if (draggedPhoto) editor.commitChange(draggedPhoto);
    setPreviewPhoto(null);
  });

  const beginPinch = useLatestCallback(() => {
    // The first finger of a pinch may have started a drag.
    dragRef.current = null;
    focalPointRef.current = null;
    setPreviewPhoto(null);
  });

  const updatePinch = useLatestCallback((factor: number, focalPoint: Point, pointerCount: number) => {
    const previous = focalPointRef.current ?? focalPoint;
    // The focal point jumps when a finger lifts.
    focalPointRef.current = pointerCount === 2 ? focalPoint : null;
    if (pointerCount !== 2) return;
    editor.panPhoto({ x: focalPoint.x - previous.x, y: focalPoint.y - previous.y });
    editor.zoomPhoto(factor, focalPoint);
  });

  const tap = Gesture.Tap().runOnJS(true).maxDuration(MAX_TAP_DURATION_MS).onStart(handleTap);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginDrag)
    .onChange(updateDrag)
    .onEnd(endDrag);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(beginPinch)
    .onChange((event) =>
      updatePinch(event.scaleChange, { x: event.focalX, y: event.focalY }, event.numberOfPointers),
    );

  return { gesture: Gesture.Race(tap, Gesture.Simultaneous(pinch, pan)), shownPhoto: previewPhoto ?? photo };
}
