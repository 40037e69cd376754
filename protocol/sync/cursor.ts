import { z } from 'zod';

export interface Cursor {
  /** The device has pulled every record up to this version. */
  position: number;
  /** The newest server commit that the device knows of, from a push or a pull. */
  commitVersion: number;
  /** That commit's random token. A server restored from an older backup does not have it. */
  commitToken: string;
}

const INITIAL_CURSOR: Cursor = { position: 0, commitVersion: 0, commitToken: '' };

export const cursorSchema = z.string().regex(/^\d{1,15}\.\d{1,15}\.[\w-]{0,36}$/);

export function formatCursor({ position, commitVersion, commitToken }: Cursor): string {
  return `${position}.${commitVersion}.${commitToken}`;
}

export function parseCursor(cursor: string | null | undefined): Cursor {
  if (!cursor) return INITIAL_CURSOR;
  const [position, commitVersion, commitToken = ''] = cursor.split('.');
  return { position: Number(position), commitVersion: Number(commitVersion), commitToken };
}
