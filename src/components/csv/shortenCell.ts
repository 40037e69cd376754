const FIRST_CODE_POINTS = /^[^]{0,40}/u;

export function shortenCell(cell: string): string {
  const start = FIRST_CODE_POINTS.exec(cell)?.[0] ?? '';
  return start.replace(/\s+/g, ' ') + (start === cell ? '' : '…');
}
