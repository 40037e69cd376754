// A series has the id of its first task. Its later occurrences are `<series id>_r1`, `_r2` and so on.
const OCCURRENCE_SUFFIX_PATTERN = /_r(\d+)$/;

export function getSeriesId(taskId: string): string {
  return taskId.replace(OCCURRENCE_SUFFIX_PATTERN, '');
}

/** Returns 0 for the first task of a series. */
export function getOccurrenceIndex(taskId: string): number {
  return Number(OCCURRENCE_SUFFIX_PATTERN.exec(taskId)?.[1] ?? 0);
}

/** The id is derived, so devices that each complete `taskId` offline create one record. */
export function getNextOccurrenceId(taskId: string): string {
  return `${getSeriesId(taskId)}_r${getOccurrenceIndex(taskId) + 1}`;
}
