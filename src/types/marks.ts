import type { Point, Rotation } from '../../protocol/records/partValues';

export interface Pin {
  id: string;
  partId: string;
  position: Point;
}

export interface Arrow {
  id: string;
  tail: Point;
  head: Point;
}

/** A photo's file and what is drawn over it. Sizes and points refer to the file, before `rotation`. */
export interface PhotoWithMarks<PinType extends Pin = Pin> {
  id: string;
  width: number;
  height: number;
  rotation: Rotation;
  pins: PinType[];
  arrows: Arrow[];
}

/** A photo that is ready to draw: each pin has the number of its part. */
export type MarkedPhoto = PhotoWithMarks<Pin & { number: number }>;
