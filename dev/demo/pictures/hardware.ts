import { range } from 'es-toolkit';
import {
  drawBox,
  drawDisc,
  drawLine,
  drawRing,
  drawShape,
  getPolarPosition,
  placeAt,
  RECESS_COLOR,
  type Markup,
  type Material,
  type Position,
} from './canvas';

function drawHexagon(center: Position, radius: number, material: Material): Markup {
  const corners = range(15, 360, 60).map((degrees) => getPolarPosition(center, radius, degrees));
  return drawShape(`M${corners.join('L')}Z`, material);
}

export function drawBoltHead(center: Position, radius = 28): Markup {
  return [drawDisc(center, radius * 1.25, 'iron'), drawHexagon(center, radius, 'steel')];
}

export function drawNut(center: Position, radius: number, material: Material = 'steel'): Markup {
  return [
    drawDisc(center, radius * 1.25, material),
    drawHexagon(center, radius, material),
    drawDisc(center, radius * 0.5, 'iron'),
  ];
}

export function drawSocketHead(center: Position, radius = 26): Markup {
  return [drawDisc(center, radius, 'steel'), drawHexagon(center, radius * 0.55, 'black')];
}

export function drawCrossHead(center: Position, radius = 18, material: Material = 'steel'): Markup {
  const arm = radius / 2;
  const cross = drawLine(`M${-arm} 0H${arm}M0 ${-arm}V${arm}`, radius / 4, RECESS_COLOR);
  return [drawDisc(center, radius, material), placeAt(center, cross, 20)];
}

/** A bolt that lies on the bench with its head at `position`. */
export function drawLooseBolt(position: Position, length: number): Markup {
  const thread = range(40, length, 11).map((y) => `M-15 ${y}l30 -5`);
  return placeAt(position, [
    drawBox([0, length / 2], 32, length, 'steel', 5),
    drawLine(thread.join(''), 3),
    drawBox([0, 0], 60, 28, 'steel', 4),
    drawLine('M-14 -13V13M14 -13V13', 2),
  ]);
}

export function drawGear(center: Position, toothCount: number, material: Material, phase = 0): Markup {
  const radius = toothCount * 5;
  const toothProfile = [
    [-0.32, -12],
    [-0.14, 10],
    [0.14, 10],
    [0.32, -12],
  ] as const;
  const outline = range(toothCount).flatMap((tooth) =>
    toothProfile.map(([offset, height]) =>
      getPolarPosition(center, radius + height, ((tooth + offset + phase) * 360) / toothCount),
    ),
  );
  return [
    drawShape(`M${outline.join('L')}Z`, material),
    drawRing(center, radius * 0.68, radius * 0.42, 'iron'),
  ];
}

export function drawCable(path: string, color: string, width = 18): Markup {
  return [
    drawLine(path, width + 5, RECESS_COLOR),
    drawLine(path, width, color),
    placeAt([-2, -3], drawLine(path, width / 5, '#ffffff55')),
  ];
}

/** Horizontal lines, as of cooling fins, vents or gear teeth seen from the side. */
export function drawGrooves([x, y]: Position, width: number, height: number, pitch: number): Markup {
  const lines = range(y - height / 2, y + height / 2 + 1, pitch).map(
    (lineY) => `M${x - width / 2} ${lineY}h${width}`,
  );
  return drawLine(lines.join(''), pitch / 3);
}
