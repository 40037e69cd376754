import { useState } from 'react';
import type { Point } from '../../../protocol/records/partValues';
import { addArrow, addPin, listHandles, moveMark, removeMark } from '../../services/marks/markEditing';
import { addRotation, placePhoto, toPhotoPoint, type Size } from '../../services/marks/photoGeometry';
import { applyViewport, INITIAL_VIEWPORT, panViewport, zoomViewport } from '../../services/marks/viewport';
import type { DraftPart, DraftPhoto, MarkupContent } from '../../types/drafts';
import type { Pin } from '../../types/marks';
import { useAccount } from '../useAccount';

const CENTERED_ARROW_OFFSET = 48;

type MarkupTool = 'pin' | 'arrow';

export interface MarkupEditorOptions {
  content: MarkupContent;
  onChange: (content: MarkupContent) => void;
}

export type MarkupEditor = ReturnType<typeof useMarkupEditor>;

/** The state and commands of the markup screen. The caller owns and stores `content`. */
export function useMarkupEditor({ content, onChange }: MarkupEditorOptions) {
  const { photo, parts } = content;
  const { random } = useAccount();
  const [tool, setTool] = useState<MarkupTool>('pin');
  const [activePartId, setActivePartId] = useState<string>();
  const [selectedMarkId, selectMark] = useState<string>();
  /** Set while a new part is being entered. `position` is that of its first pin. */
  const [partRequest, setPartRequest] = useState<{ position?: Point } | null>(null);
  const [history, setHistory] = useState<MarkupContent[]>([]);
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);

  const fitted = placePhoto(photo, frame);
  const placement = applyViewport(fitted, viewport);
  const frameCenter = { x: frame.width / 2, y: frame.height / 2 };
  const activePart = parts.find((part) => part.id === activePartId) ?? parts[0];
  const selectedHandles = listHandles(photo, placement).filter(({ markId }) => markId === selectedMarkId);

  function selectTool(nextTool: MarkupTool): void {
    setTool(nextTool);
    selectMark(undefined);
  }

  function activatePart(partId: string): void {
    setActivePartId(partId);
    selectTool('pin');
  }

  function commitChange(nextPhoto: DraftPhoto, nextParts = parts): void {
    setHistory([...history, content]);
    onChange({ photo: nextPhoto, parts: nextParts });
  }

  function undoChange(): void {
    onChange(history.at(-1) ?? content);
    setHistory(history.slice(0, -1));
    if (history.at(-1)?.photo.rotation !== photo.rotation) setViewport(INITIAL_VIEWPORT);
  }

  /** Pins the active part, or asks for a part if the entry has none. Returns the new pin's id. */
  function dropPin(framePoint: Point): string | undefined {
    const position = toPhotoPoint(framePoint, placement);
    if (!activePart) {
      setPartRequest({ position });
      return undefined;
    }
    const id = random.createUuid();
    commitChange(addPin(photo, { id, partId: activePart.id, position }));
    return id;
  }

  function addPart(part: DraftPart): void {
    const position = partRequest?.position;
    const nextPhoto = position
      ? addPin(photo, { id: random.createUuid(), partId: part.id, position })
      : photo;
    commitChange(nextPhoto, [...parts, part]);
    activatePart(part.id);
    setPartRequest(null);
  }

  /** A stored pin's `partId` is immutable, so a new pin replaces it. */
  function changePinPart(pin: Pin, partId: string): void {
    if (partId === pin.partId) return;
    const id = random.createUuid();
    commitChange(addPin(removeMark(photo, pin.id), { ...pin, id, partId }));
    selectMark(id);
  }

  function addCenteredArrow(): void {
    const id = random.createUuid();
    const start = { x: frameCenter.x - CENTERED_ARROW_OFFSET, y: frameCenter.y + CENTERED_ARROW_OFFSET };
    const arrow = { id, tail: toPhotoPoint(start, placement), head: toPhotoPoint(frameCenter, placement) };
    commitChange(addArrow(photo, arrow));
    selectMark(id);
  }

  function rotatePhoto(): void {
    commitChange({ ...photo, rotation: addRotation(photo.rotation, 90) });
    setViewport(INITIAL_VIEWPORT);
  }

  return {
    photo,
    parts,
    tool,
    activePart,
    selectedHandles,
    selectedPin: photo.pins.find(({ id }) => id === selectedMarkId),
    isAddingPart: partRequest !== null,
    canUndo: history.length > 0,
    viewport,
    placement,
    setFrame,
    selectTool,
    activatePart,
    selectMark,
    commitChange,
    undoChange,
    dropPin,
    addPart,
    changePinPart,
    addCenteredArrow,
    rotatePhoto,
    addCenteredPin: () => selectMark(dropPin(frameCenter)),
    requestPart: () => setPartRequest({}),
    cancelPartRequest: () => setPartRequest(null),
    deleteMark: (markId: string) => commitChange(removeMark(photo, markId)),
    nudgeMark: (markId: string, offset: Point) =>
      commitChange(moveMark(photo, { markId }, offset, placement)),
    panPhoto: (offset: Point) => setViewport((current) => panViewport(fitted, current, offset)),
    zoomPhoto: (factor: number, focalPoint = selectedHandles[0]?.point) =>
      setViewport((current) => zoomViewport(fitted, current, factor, focalPoint)),
  };
}
