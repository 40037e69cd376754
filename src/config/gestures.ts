/** A second tap within this time belongs to the first. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
