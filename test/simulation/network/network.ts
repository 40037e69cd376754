import type { Device } from '../device/device';
import { readUnsentRows } from '../device/readCopy';
import { InjectedFault, type World } from '../world';
import { describeExchange } from './describeExchange';
import { sendRequest, sendTruncatedRequest, type Reply } from './transport';
import { truncateReply } from './truncatePage';

async function deliverRequest(
  device: Device,
  url: URL,
  init: RequestInit,
  label: string | null,
): Promise<Reply> {
  const reply = await sendRequest(url, init);
  if (url.pathname === '/sync/changes' && reply.status === 200)
    reply.body = await truncateReply(device.world, url, init.method!, reply.body);
  device.logEvent(`  ${label ? `(${label}) ` : ''}${describeExchange(url, init, reply)}`);
  return reply;
}

async function sendWithFaults(device: Device, url: URL, init: RequestInit): Promise<Reply> {
  const { world } = device;
  device.assertAlive();
  if (device.connectivity !== 'online') throw new InjectedFault('The server is unreachable');

  const { fault } = world.random.pickWeighted(world.requestFaults);
  const createFault = () => new InjectedFault(`${init.method} ${url.pathname}: ${fault}`);
  if (fault === 'lost request') throw createFault();
  if (fault === 'late') {
    // The server takes the delay for a clock offset.
    world.ledger.markEditTimesUnknown(readUnsentRows(device));
    world.lateRequests.push(async () => void (await deliverRequest(device, url, init, fault)));
    throw createFault();
  }
  if (fault === 'killed' && init.body instanceof FormData && world.random.drawBoolean()) {
    await sendTruncatedRequest(url, init);
    device.killApp();
    throw createFault();
  }

  if (fault === 'repeated') await deliverRequest(device, url, init, null);
  const reply = await deliverRequest(device, url, init, fault);
  if (fault === 'lost reply') throw createFault();
  if (fault === 'killed') device.killApp();
  // The device's other jobs wait for a token refresh, so they cannot finish during one.
  if (fault === 'interleaved' && url.pathname !== '/auth/refresh') {
    await world.interleaveWork(device);
    device.logEvent(`  receives the reply to ${init.method} ${url.pathname}`);
  }
  device.assertAlive();
  return reply;
}

/** Puts the faults between the app's HTTP client and the server. Returns a function that removes them. */
export function interceptFetch(world: World): () => void {
  const originalFetch = globalThis.fetch;

  globalThis.fetch = async (input, init = {}) => {
    const url = new URL(String(input));
    const [, deviceName, ...segments] = url.pathname.split('/');
    url.pathname = segments.join('/');
    try {
      const device = world.devices.find(({ name }) => name === deviceName)!;
      const { status, body } = await sendWithFaults(device, url, init);
      const headers = { 'Content-Length': String(body.length) };
      return new Response(body.length > 0 ? new Uint8Array(body) : null, { status, headers });
    } catch (error) {
      if (!(error instanceof InjectedFault)) world.unexpectedErrors.push(error);
      throw error;
    }
  };

  return () => {
    globalThis.fetch = originalFetch;
  };
}
