import { clamp, round } from 'es-toolkit';
import { i18n } from '../../i18n';
import type { EntryPhoto, TimelineEntry } from '../entries/timelineEntries';
import { formatStepNumber } from '../entries/stepNumbers';
import { layOutMarks, MARK_COLORS } from '../marks/markShapes';
import { getAspectRatio, getRotatedSize, placePhoto, type Size } from '../marks/photoGeometry';
import { markup, type Markup, type RenderContext } from './markup';
import { getContentWidthMm, PHOTO_GAP_MM } from './reportStyles';

// All lengths are in millimetres.

/** Two of the widest frames fill a row. A more elongated photo is centred in its frame. */
const FRAME_ASPECT_RATIOS = { min: 3 / 4, max: 4 / 3 };
const MARK_SCALE = 0.22;

/** Returns "Step 4 · Photo 1 of 2". */
export function describePhoto(step: TimelineEntry, photoIndex: number): string {
  return [
    i18n.t('entries.step', { number: formatStepNumber(step) }),
    i18n.t('photos.position', { number: photoIndex + 1, total: step.photos.length }),
  ].join(' · ');
}

function renderMarks(photo: EntryPhoto, frame: Size): Markup {
  const { pins, arrows, ...sizes } = layOutMarks(photo, placePhoto(photo, frame), MARK_SCALE);
  const renderStrokes = (strokeColor?: string) => [
    arrows.map(({ path }) => markup`<path d="${path}" stroke="${strokeColor ?? MARK_COLORS.arrow}"/>`),
    pins.map(
      ({ center: { x, y }, color }) =>
        markup`<circle cx="${x}" cy="${y}" r="${sizes.ringRadius}" stroke="${strokeColor ?? color}"/>`,
    ),
  ];
  const badges = pins.map(
    ({ badgeCenter: { x, y }, color, number }) => markup`
      <circle cx="${x}" cy="${y}" r="${sizes.badgeRadius}" fill="${color}" stroke="${MARK_COLORS.outline}"/>
      <text x="${x}" y="${y}" dy="0.35em" fill="${MARK_COLORS.outline}">${number}</text>`,
  );
  return markup`
    <svg viewBox="0 0 ${frame.width} ${frame.height}" stroke-linecap="round" stroke-linejoin="round">
      <g fill="none" stroke-width="${sizes.outlineWidth}">${renderStrokes(MARK_COLORS.outline)}</g>
      <g fill="none" stroke-width="${sizes.strokeWidth}">${renderStrokes()}</g>
      <g stroke-width="${MARK_SCALE}" font-size="${sizes.fontSize}" font-weight="bold" text-anchor="middle">
        ${badges}
      </g>
    </svg>`;
}

function renderPhoto(photo: EntryPhoto, frame: Size, dataUri: string | undefined): Markup {
  if (!dataUri) {
    return markup`
      <div class="photo missing muted" style="height: ${frame.height}mm">
        ${i18n.t('report.document.missingPhoto')}
      </div>`;
  }
  // The image's box before it is rotated about its centre.
  const { width, height } = getRotatedSize(placePhoto(photo, frame));
  const position = `left: ${(frame.width - width) / 2}mm; top: ${(frame.height - height) / 2}mm`;
  const style = `${position}; width: ${width}mm; height: ${height}mm; transform: rotate(${photo.rotation}deg)`;
  const hasMarks = photo.pins.length > 0 || photo.arrows.length > 0;
  return markup`
    <div class="photo" style="height: ${frame.height}mm">
      <img alt="" style="${style}" src="${dataUri}">${hasMarks && renderMarks(photo, frame)}
    </div>`;
}

/** Packs the step's photos into rows of one height. A page can break between rows. */
export function renderPhotoRows(step: TimelineEntry, { options, photoUris }: RenderContext): Markup[] {
  const rowWidth = getContentWidthMm(options.paper);
  const height = (rowWidth - PHOTO_GAP_MM) / 2 / FRAME_ASPECT_RATIOS.max;
  const rows: Markup[][] = [];
  let freeWidth = 0;

  for (const [index, photo] of step.photos.entries()) {
    const width = height * clamp(getAspectRatio(photo), FRAME_ASPECT_RATIOS.min, FRAME_ASPECT_RATIOS.max);
    if (round(width - freeWidth, 2) > 0) {
      rows.push([]);
      freeWidth = rowWidth;
    }
    freeWidth -= width + PHOTO_GAP_MM;
    rows.at(-1)?.push(markup`
      <figure style="width: ${width}mm">
        ${renderPhoto(photo, { width, height }, photoUris.get(photo.id))}
        <figcaption>${describePhoto(step, index)}</figcaption>
      </figure>`);
  }
  return rows.map((figures) => markup`<div class="unbreakable"><div class="photos">${figures}</div></div>`);
}
