import { darken, lighten } from 'color2k';
import { range } from 'es-toolkit';

export const PICTURE_SIZE = { width: 1200, height: 800 };

/** In pixels from the picture's top left corner. */
export type Position = readonly [x: number, y: number];
export type Markup = string | Markup[];

const MATERIAL_COLORS = {
  steel: '#b9c2cb',
  iron: '#6d7782',
  black: '#2b2f36',
  bronze: '#c99548',
  bluePaint: '#2f6db3',
  greenPaint: '#4d8468',
  yellowPaint: '#e8b31f',
  board: '#1d6b4f',
};
const BENCH_COLORS = { grey: '#3c434d', tan: '#9c8668', blue: '#2d5f86' };

export type Material = keyof typeof MATERIAL_COLORS;

export const RECESS_COLOR = '#14171c';

function joinMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(joinMarkup).join('');
}

function formatSurface(material: Material): string {
  return `fill="url(#${material})" stroke="${darken(MATERIAL_COLORS[material], 0.2)}" stroke-width="3"`;
}

export function drawBox(
  [x, y]: Position,
  width: number,
  height: number,
  material: Material,
  cornerRadius = 8,
) {
  const bounds = `x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}"`;
  return `<rect ${bounds} rx="${cornerRadius}" ${formatSurface(material)}/>`;
}

export function drawDisc([x, y]: Position, radius: number, material: Material) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" ${formatSurface(material)}/>`;
}

export function drawShape(path: string, material: Material) {
  return `<path d="${path}" fill-rule="evenodd" ${formatSurface(material)}/>`;
}

export function drawRing([x, y]: Position, outerRadius: number, innerRadius: number, material: Material) {
  const circles = [outerRadius, innerRadius].map(
    (radius) => `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0Z`,
  );
  return drawShape(circles.join(''), material);
}

export function drawDot([x, y]: Position, radius: number, color = RECESS_COLOR) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawLine(path: string, width: number, color = '#00000055') {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Moves the origin of `markup` to `position` and turns it clockwise by `degrees`. */
export function placeAt([x, y]: Position, markup: Markup, degrees = 0) {
  return `<g transform="translate(${x} ${y}) rotate(${degrees})">${joinMarkup(markup)}</g>`;
}

/** `degrees` run clockwise from 12 o'clock. */
export function getPolarPosition([x, y]: Position, radius: number, degrees: number): Position {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

/** An offset black copy. A blur filter takes several times longer to render than the whole picture. */
function drawShadow(layer: Markup): string {
  const silhouette = joinMarkup(layer).replace(/(fill|stroke)="(?!none)[^"]+"/g, '$1="black"');
  return `<g opacity="0.28" transform="translate(6 11)">${silhouette}</g>`;
}

/** Returns an SVG document that shows `layers` on a bench mat. Each layer casts a shadow on those before it. */
export function drawPicture(bench: keyof typeof BENCH_COLORS, ...layers: Markup[]): string {
  const { width, height } = PICTURE_SIZE;
  const gradients = Object.entries(MATERIAL_COLORS).map(
    ([material, color]) => `<linearGradient id="${material}" x2="0.35" y2="1">
      <stop stop-color="${lighten(color, 0.14)}"/><stop offset="1" stop-color="${darken(color, 0.08)}"/>
    </linearGradient>`,
  );
  const grid = range(0, width, 80).map((offset) => `M${offset} 0V${height}M0 ${offset}H${width}`);
  return joinMarkup([
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      stroke-linecap="round" stroke-linejoin="round">`,
    gradients,
    `<rect width="${width}" height="${height}" fill="${BENCH_COLORS[bench]}"/>`,
    drawLine(grid.join(''), 2, '#ffffff12'),
    layers.map((layer) => [drawShadow(layer), layer]),
    '</svg>',
  ]);
}
