const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  projectNameLength: 80,
  projectDescriptionLength: 2000,
  taskTitleLength: 120,
  taskNotesLength: 4000,
  entryNoteLength: 10_000,
  tagNameLength: 30,
  photosPerEntry: 10,
  repeatCount: 999,
  meterValue: 999_999_999,
  storageLocationLength: 40,
  partNameLength: 80,
  partCount: 9999,
  torqueValue: 99_999,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  photoBytes: 10 * MEGABYTE,
  jsonBodyBytes: 5 * MEGABYTE,
  changesPerPush: 2000,
  attachmentIdsPerCheck: 1000,
} as const;
