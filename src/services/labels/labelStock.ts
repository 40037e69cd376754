import type { Point, Size } from './labelLayout';

// All lengths are in millimetres.

export const LABEL_SIZE_NAMES = ['small', 'large'] as const;
export type LabelSizeName = (typeof LABEL_SIZE_NAMES)[number];

export const LABEL_SIZES: Record<LabelSizeName, Size> = {
  small: { width: 50, height: 25 },
  large: { width: 100, height: 50 },
};

export const STOCK_KINDS = ['roll', 'plain', 'sheet'] as const;

export interface LabelStock {
  /** A roll has one label a page, plain paper gets cut marks, and a sheet can be part-used. */
  kind: (typeof STOCK_KINDS)[number];
  /** Whether the user chooses between the small and the large label. */
  isResizable: boolean;
  page: Size;
  /** The printable area of one label. */
  label: Size;
  columnCount: number;
  rowCount: number;
  /** The top left corner of the first label. */
  origin: Point;
  pitch: Point;
}

type Pair = [horizontal: number, vertical: number];

export const A4: Size = { width: 210, height: 297 };
export const LETTER: Size = { width: 215.9, height: 279.4 };
/** Office printers cannot print to the edge of the paper. */
const PLAIN_PAPER_MARGIN: Point = { x: 5, y: 10 };

function createCenteredGrid(page: Size, label: Size, [columnCount, rowCount]: Pair) {
  const origin = {
    x: (page.width - columnCount * label.width) / 2,
    y: (page.height - rowCount * label.height) / 2,
  };
  return { page, label, columnCount, rowCount, origin, pitch: { x: label.width, y: label.height } };
}

function defineRoll(page: Size, printableArea = page): LabelStock {
  return { kind: 'roll', isResizable: false, ...createCenteredGrid(page, printableArea, [1, 1]) };
}

function definePlainPaper(page: Size, label: Size): LabelStock {
  const columnCount = Math.floor((page.width - 2 * PLAIN_PAPER_MARGIN.x) / label.width);
  const rowCount = Math.floor((page.height - 2 * PLAIN_PAPER_MARGIN.y) / label.height);
  return { kind: 'plain', isResizable: true, ...createCenteredGrid(page, label, [columnCount, rowCount]) };
}

function defineSheet(
  page: Size,
  [width, height]: Pair,
  [columnCount, rowCount]: Pair,
  [left, top]: Pair,
  [pitchX, pitchY]: Pair,
): LabelStock {
  return {
    kind: 'sheet',
    isResizable: false,
    page,
    label: { width, height },
    columnCount,
    rowCount,
    origin: { x: left, y: top },
    pitch: { x: pitchX, y: pitchY },
  };
}

const STOCK_FACTORIES = {
  roll: (label) => ({ ...defineRoll(label), isResizable: true }),
  brother62x29: () => defineRoll({ width: 62, height: 29 }, { width: 58.9, height: 22.9 }),
  brother90x29: () => defineRoll({ width: 90, height: 29 }, { width: 83.9, height: 25.9 }),
  dymo57x32: () => defineRoll({ width: 57, height: 32 }),
  plainA4: (label) => definePlainPaper(A4, label),
  plainLetter: (label) => definePlainPaper(LETTER, label),
  averyL7160: () => defineSheet(A4, [63.5, 38.1], [3, 7], [7.2, 15.15], [66.04, 38.1]),
  averyL7163: () => defineSheet(A4, [99.06, 38.1], [2, 7], [4.67, 15.15], [101.6, 38.1]),
  averyL7651: () => defineSheet(A4, [38.1, 21.17], [5, 13], [4.67, 10.9], [40.64, 21.17]),
  avery5160: () => defineSheet(LETTER, [66.68, 25.4], [3, 10], [4.76, 12.7], [69.85, 25.4]),
  avery5163: () => defineSheet(LETTER, [101.6, 50.8], [2, 5], [3.96, 12.7], [106.36, 50.8]),
} satisfies Record<string, (label: Size) => LabelStock>;

export type StockId = keyof typeof STOCK_FACTORIES;
export const STOCK_IDS = Object.keys(STOCK_FACTORIES) as StockId[];

/** `sizeName` matters only for resizable stock. */
export function getStock(stockId: StockId, sizeName: LabelSizeName): LabelStock {
  return STOCK_FACTORIES[stockId](LABEL_SIZES[sizeName]);
}

export function countSlots(stock: LabelStock): number {
  return stock.columnCount * stock.rowCount;
}

/** Slots are indexed from 0, row by row. */
export function getSlotPosition({ origin, pitch, columnCount }: LabelStock, slotIndex: number): Point {
  return {
    x: origin.x + (slotIndex % columnCount) * pitch.x,
    y: origin.y + Math.floor(slotIndex / columnCount) * pitch.y,
  };
}
