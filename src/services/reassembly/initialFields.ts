/** The fields of a new entry that is waiting to be refitted in the default order. */
export const INITIAL_REASSEMBLY_FIELDS = { refittedAt: null, skipReason: null, reassemblyRank: null };
