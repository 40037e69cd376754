import type { Part } from '../../db/rows';
import { i18n } from '../../i18n';
import { formatTorque } from '../../i18n/formatPart';
import { lightPalette } from '../../theme/palettes';
import type { TimelineEntry } from '../entries/timelineEntries';
import { formatStepNumber } from '../entries/stepNumbers';
import { createLabelPayload } from '../labels/labelCodes';
import { createQrMatrix, createQrPath } from '../labels/qrCodes';
import { formatShortCode } from '../labels/shortCodes';
import { getPartTone } from '../marks/markShapes';
import { markup, type Markup, type RenderContext } from './markup';
import { estimateLineCount, getBreakClass, renderNote, renderTable } from './renderBlocks';
import { renderPhotoRows } from './renderPhotos';

function renderQrCode({ id, shortCode }: TimelineEntry): Markup {
  const matrix = createQrMatrix(createLabelPayload(id));
  return markup`
    <div class="code">
      <svg viewBox="0 0 ${matrix.size} ${matrix.size}"><path d="${createQrPath(matrix)}"/></svg>
      ${formatShortCode(shortCode)}
    </div>`;
}

/** The number has the colour of the part's pins. */
function renderPartName({ name }: Part, index: number): Markup {
  const { fill } = lightPalette[getPartTone(index + 1)];
  return markup`<span class="part-number" style="background: ${fill}">${index + 1}</span> ${name}`;
}

function renderParts(parts: Part[]): Markup {
  return renderTable(
    { title: i18n.t('report.document.parts'), cells: parts.map(renderPartName) },
    { title: i18n.t('parts.fields.count'), cells: parts.map((part) => part.count) },
    parts.some((part) => part.torque) && {
      title: i18n.t('parts.fields.torque'),
      cells: parts.map((part) => part.torque && formatTorque(i18n.t, part.torque)),
    },
  );
}

function describeTimeAndLocation(step: TimelineEntry, { options, formatters }: RenderContext): string {
  const day = formatters.formatDate(step.createdAt, 'dayWithYear');
  const dateTime = i18n.t('common.formats.dateTime', { day, time: formatters.formatTime(step.createdAt) });
  if (!options.parts || !step.storageLocation) return dateTime;
  const location = { label: i18n.t('parts.location.label'), value: step.storageLocation };
  return `${dateTime} · ${i18n.t('common.fields.labelWithValue', location)}`;
}

/** Keeps `heading`, the step's text and its first row of photos on one page, unless the text is long. */
function renderStep(step: TimelineEntry, heading: Markup | false, context: RenderContext): Markup {
  const { options } = context;
  const photoRows = options.photos ? renderPhotoRows(step, context) : [];
  const tags = step.tags.map((tag) => markup` <span class="badge">${tag.name}</span>`);
  return markup`
    <div class="${getBreakClass(estimateLineCount(step.note) + step.parts.length)}">
      ${heading}
      <div class="step">
        ${options.qrCodes && renderQrCode(step)}
        <div class="step-text">
          <h3>${i18n.t('entries.step', { number: formatStepNumber(step) })}</h3>
          <p class="muted">${describeTimeAndLocation(step, context)} ${tags}</p>
          ${renderNote(step.note)}
          ${options.parts && step.parts.length > 0 && renderParts(step.parts)}
        </div>
      </div>
      ${photoRows.slice(0, 1)}
    </div>
    ${photoRows.slice(1)}`;
}

export function renderSteps(heading: Markup, steps: TimelineEntry[], context: RenderContext): Markup {
  if (steps.length === 0) return markup`<section class="unbreakable">${heading}</section>`;
  const blocks = steps.map((step, index) => renderStep(step, index === 0 && heading, context));
  return markup`<section>${blocks}</section>`;
}
