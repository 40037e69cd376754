import { parseShortCode } from './shortCodes';

/** Printed labels carry this prefix, so it can never change. */
const PAYLOAD_PREFIX = 'fixlog:entry/';
const PAYLOAD_PATTERN = new RegExp(`^${PAYLOAD_PREFIX}([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$`);

export type LabelCode = { kind: 'id'; id: string } | { kind: 'shortCode'; shortCode: string };

export function createLabelPayload(id: string): string {
  return `${PAYLOAD_PREFIX}${id}`;
}

/** Also true for a link with a damaged id, which gets a message instead of being ignored. */
export function isLabelLink(url: string): boolean {
  return url.toLowerCase().startsWith(PAYLOAD_PREFIX);
}

/** Accepts a short code as people type it, or a pasted payload. */
export function parseTypedCode(text: string): LabelCode | null {
  const id = PAYLOAD_PATTERN.exec(text.trim().toLowerCase())?.[1];
  if (id) return { kind: 'id', id };
  const shortCode = parseShortCode(text);
  return shortCode ? { kind: 'shortCode', shortCode } : null;
}

/** Returns `null` for a QR code in another format. */
export function parseScannedCode(text: string): LabelCode | null {
  const code = parseTypedCode(text);
  // A decoder does not confuse O with 0, so a word such as "WORKSHOP" is not a short code.
  return code?.kind === 'shortCode' && /[ilo]/i.test(text) ? null : code;
}
