import { chunk, delay, range } from 'es-toolkit';
import type { PrintJob } from '../../types/device';
import { layOutLabel, type LabelContent, type Size } from './labelLayout';
import { countSlots } from './labelStock';
import { createPrintJob, renderCutMarks, renderLabel, renderLine, renderSlot } from './printMarkup';
import type { PageSetup } from './printSettings';

/** Copies included. */
export const MAX_LABELS_PER_PRINT = 1000;
const LABELS_PER_BATCH = 25;
/** In millimetres. A frame on the label's very edge would be lost on a roll. */
export const TEST_FRAME_INSET = 2;

interface LabelJobOptions {
  copyCount: number;
  onProgress?: (preparedCount: number) => void;
}

/** Yields to the event loop between batches, so the screen stays responsive. */
export async function createLabelJob(
  labels: LabelContent[],
  setup: PageSetup,
  { copyCount, onProgress }: LabelJobOptions,
): Promise<PrintJob> {
  const labelCount = labels.length * copyCount;
  if (labelCount > MAX_LABELS_PER_PRINT) {
    throw new RangeError(`A print job holds at most ${MAX_LABELS_PER_PRINT} labels, got ${labelCount}`);
  }
  const { stock, firstSlotIndex } = setup;
  const cutMarks = stock.kind === 'plain' ? renderCutMarks(stock.label) : '';
  const labelMarkups: string[] = [];
  for (const batch of chunk(labels, LABELS_PER_BATCH)) {
    for (const label of batch) {
      const markup = renderLabel(layOutLabel(label, stock.label)) + cutMarks;
      labelMarkups.push(...Array<string>(copyCount).fill(markup));
    }
    onProgress?.(labelMarkups.length);
    await delay(0);
  }

  const usedSlots = Array<string>(firstSlotIndex).fill('');
  const pageMarkups = chunk([...usedSlots, ...labelMarkups], countSlots(stock)).map((markups) =>
    markups.map((markup, slotIndex) => renderSlot(setup, slotIndex, markup)).join(''),
  );
  return createPrintJob(stock.page, pageMarkups);
}

function renderTestFrame({ width, height }: Size, slotIndex: number): string {
  const inset = TEST_FRAME_INSET;
  const frame = `M${inset} ${inset}H${width - inset}V${height - inset}H${inset}Z`;
  const cross = `M${width / 2 - inset} ${height / 2}h${2 * inset}M${width / 2} ${height / 2 - inset}v${2 * inset}`;
  const slotNumber = renderLine({
    text: String(slotIndex + 1),
    font: 'mono',
    fontSize: 3,
    x: inset + 1,
    y: inset + 0.5,
  });
  return `<path class="hairline" d="${frame}${cross}"/>${slotNumber}`;
}

/** One page with a numbered frame in every slot, for checking the alignment. */
export function createTestPageJob(setup: PageSetup): PrintJob {
  const { stock } = setup;
  const slots = range(countSlots(stock)).map((slotIndex) =>
    renderSlot(setup, slotIndex, renderTestFrame(stock.label, slotIndex)),
  );
  return createPrintJob(stock.page, [slots.join('')]);
}
