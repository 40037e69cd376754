import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStore } from '../../types/storage';
import type { Point } from './labelLayout';
import {
  countSlots,
  getStock,
  LABEL_SIZE_NAMES,
  STOCK_IDS,
  type LabelStock,
  type StockId,
} from './labelStock';

export const MAX_COPY_COUNT = 20;
const STORAGE_KEY = 'labelPrintSettings';

const stockStateSchema = z.object({
  firstSlotIndex: z.int().min(0),
  offset: z.object({ x: z.number(), y: z.number() }),
});

const printSettingsSchema = z.object({
  stockId: z.enum(STOCK_IDS),
  sizeName: z.enum(LABEL_SIZE_NAMES),
  copyCount: z.int().min(1).max(MAX_COPY_COUNT),
  stateByStock: z.partialRecord(z.enum(STOCK_IDS), stockStateSchema),
});

/** Kept per device, since they describe the printer and the paper at hand. */
export type PrintSettings = z.infer<typeof printSettingsSchema>;
export type StockState = z.infer<typeof stockStateSchema>;

/** Where a print job's labels go. */
export interface PageSetup {
  stock: LabelStock;
  /** The first free slot of the first page. */
  firstSlotIndex: number;
  /** Moves everything right and down, in millimetres, to correct a printer's misalignment. */
  offset: Point;
}

export const DEFAULT_PRINT_SETTINGS: PrintSettings = {
  stockId: 'roll',
  sizeName: 'small',
  copyCount: 1,
  stateByStock: {},
};
const DEFAULT_STOCK_STATE: StockState = { firstSlotIndex: 0, offset: { x: 0, y: 0 } };

export async function loadPrintSettings(preferences: KeyValueStore): Promise<PrintSettings> {
  const json = await preferences.getItem(STORAGE_KEY);
  const [, settings] = attempt(() => printSettingsSchema.parse(JSON.parse(json ?? '')));
  return settings ?? DEFAULT_PRINT_SETTINGS;
}

export function savePrintSettings(preferences: KeyValueStore, settings: PrintSettings): Promise<void> {
  return preferences.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function getPageSetup({ stockId, sizeName, stateByStock }: PrintSettings): PageSetup {
  return { stock: getStock(stockId, sizeName), ...DEFAULT_STOCK_STATE, ...stateByStock[stockId] };
}

export function mergeStockState(
  settings: PrintSettings,
  stockId: StockId,
  changes: Partial<StockState>,
): PrintSettings {
  const state = { ...DEFAULT_STOCK_STATE, ...settings.stateByStock[stockId], ...changes };
  return { ...settings, stateByStock: { ...settings.stateByStock, [stockId]: state } };
}

/** Only a label sheet goes back into the printer part-used. */
export function getNextSlotIndex({ stock, firstSlotIndex }: PageSetup, labelCount: number): number {
  return stock.kind === 'sheet' ? (firstSlotIndex + labelCount) % countSlots(stock) : 0;
}

export function countPages({ stock, firstSlotIndex }: PageSetup, labelCount: number): number {
  return Math.ceil((firstSlotIndex + labelCount) / countSlots(stock));
}

/** In millimetres. A larger offset would move part of a code off the page. */
export function getMaxOffset(stock: LabelStock): number {
  return stock.kind === 'roll' ? 1.5 : 5;
}
