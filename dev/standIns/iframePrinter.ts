import type { Printer } from '../../src/types/device';
import { readDeviceSwitch } from './deviceSwitches';

export const PRINT_FRAME_ID = 'print-job';

/** The frame stays in the document until the next job, since some browsers print asynchronously. */
async function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.srcdoc = html;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  return frame;
}

export const iframePrinter: Printer = {
  async printHtml({ html }) {
    const outcome = readDeviceSwitch('printing');
    if (outcome === 'failed') throw new Error('The printing switch is set to "failed"');
    if (outcome === 'submitted') (await loadPrintFrame(html)).contentWindow?.print();
    return outcome;
  },
};
