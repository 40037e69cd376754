import { sum, sumBy, uniq } from 'es-toolkit';
import { getTextWidth, measureText, wrapText, type Grapheme } from './labelText';
import { formatShortCode } from './shortCodes';

// All lengths are in millimetres.

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** What a label says. A blank label has only `payload` and `shortCode`. */
export interface LabelContent {
  payload: string;
  shortCode: string;
  title?: string;
  projectName?: string;
  taskTitle?: string;
  note?: string;
}

type LabelFont = 'regular' | 'bold' | 'mono';

/** `y` is the top of the line, which is `fontSize * LINE_HEIGHT` high. */
export interface LabelLine extends Point {
  text: string;
  font: LabelFont;
  fontSize: number;
}

export interface LabelLayout extends Size {
  /** The QR code without its quiet zone. */
  code: Point & { size: number; payload: string };
  lines: LabelLine[];
}

export const LINE_HEIGHT = 1.18;

/** The smallest code of a payload has 33 modules a side, and needs 4 more of quiet zone at each edge. */
const QUIET_ZONE_RATIO = 4 / 41;
const TEXT_MARGIN_RATIO = 0.065;
const BOLD_WIDTH_RATIO = 1.08;
const MONO_CHARACTER_WIDTH = 0.62;
const HEADING_SCALE = 1.7;
/** 14 dots on a 203 dpi printer. */
const MIN_FONT_SIZE = 1.75;
const FONT_SCALES = [1, 0.9, 0.8, 0.7];

type UnplacedLine = Omit<LabelLine, keyof Point>;

interface Paragraph {
  graphemes: Grapheme[];
  font: LabelFont;
}

function getFontWidthRatio(font: LabelFont): number {
  return font === 'bold' ? BOLD_WIDTH_RATIO : 1;
}

/** The names get a line each, then the note what it needs, and the names share the remaining lines. */
function allocateLines([project = 0, task = 0, note = 0]: number[], availableCount: number): number[] {
  const noteCount = Math.min(note, availableCount - Math.min(project, 1) - Math.min(task, 1));
  const nameCount = availableCount - noteCount;
  const taskCount = Math.min(task, Math.max(Math.ceil(nameCount / 2), nameCount - project));
  return [nameCount - taskCount, taskCount, noteCount];
}

/** Shrinks the font until every paragraph fits in `area`, and truncates at the smallest size. */
function fitParagraphs(paragraphs: Paragraph[], area: Size, preferredFontSize: number): UnplacedLine[] {
  const countAvailableLines = (fontSize: number) => Math.floor(area.height / (fontSize * LINE_HEIGHT));
  const wrapParagraph = ({ graphemes, font }: Paragraph, fontSize: number, maxLineCount: number) =>
    wrapText(graphemes, area.width / fontSize / getFontWidthRatio(font), maxLineCount);
  const countNeededLines = (fontSize: number) =>
    paragraphs.map(
      (paragraph) => wrapParagraph(paragraph, fontSize, countAvailableLines(fontSize) + 1).length,
    );

  const fontSizes = uniq(FONT_SCALES.map((scale) => Math.max(preferredFontSize * scale, MIN_FONT_SIZE)));
  const fontSize =
    fontSizes.find((size) => sum(countNeededLines(size)) <= countAvailableLines(size)) ??
    Math.min(...fontSizes);
  const lineCounts = allocateLines(countNeededLines(fontSize), countAvailableLines(fontSize));
  return paragraphs.flatMap((paragraph, index) =>
    wrapParagraph(paragraph, fontSize, lineCounts[index] ?? 0).map((text) => ({
      text,
      font: paragraph.font,
      fontSize,
    })),
  );
}

function fitTitle(text: string, width: number, maxFontSize: number): UnplacedLine {
  const widthInEm = getTextWidth(measureText(text)) * BOLD_WIDTH_RATIO;
  return { text, font: 'bold', fontSize: Math.min(maxFontSize, width / widthInEm) };
}

function fitShortCode(shortCode: string, width: number, maxFontSize: number): UnplacedLine {
  const text = formatShortCode(shortCode);
  return {
    text,
    font: 'mono',
    fontSize: Math.min(maxFontSize, width / (text.length * MONO_CHARACTER_WIDTH)),
  };
}

function getTotalHeight(lines: UnplacedLine[]): number {
  return sumBy(lines, (line) => line.fontSize * LINE_HEIGHT);
}

function layOutText(content: LabelContent, { x, y, width, height }: Point & Size): LabelLine[] {
  // Grows with the area, but leaves room for four lines between the headings on a low, wide label.
  const fontSize = Math.min(Math.sqrt(width * height) / 10, height / 8.8);
  const titleLines = content.title ? [fitTitle(content.title, width, fontSize * HEADING_SCALE)] : [];
  const codeLine = fitShortCode(content.shortCode, width, fontSize * HEADING_SCALE);
  const paragraphs: Paragraph[] = [
    { graphemes: measureText(content.projectName ?? ''), font: 'bold' },
    { graphemes: measureText(content.taskTitle ?? ''), font: 'regular' },
    { graphemes: measureText(content.note ?? ''), font: 'regular' },
  ];
  const bodyHeight = height - getTotalHeight([...titleLines, codeLine]);
  const topLines = [...titleLines, ...fitParagraphs(paragraphs, { width, height: bodyHeight }, fontSize)];
  return [
    ...topLines.map((line, index) => ({ ...line, x, y: y + getTotalHeight(topLines.slice(0, index)) })),
    { ...codeLine, x, y: y + height - getTotalHeight([codeLine]) },
  ];
}

/** The code and its quiet zone fill the label's height. The text takes the remaining width. */
export function layOutLabel(content: LabelContent, { width, height }: Size): LabelLayout {
  const quietZone = height * QUIET_ZONE_RATIO;
  const margin = height * TEXT_MARGIN_RATIO;
  return {
    width,
    height,
    code: { x: quietZone, y: quietZone, size: height - 2 * quietZone, payload: content.payload },
    lines: layOutText(content, {
      x: height,
      y: margin,
      width: width - height - margin,
      height: height - 2 * margin,
    }),
  };
}
