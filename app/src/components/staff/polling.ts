/** Query options that bring in residents' and colleagues' changes while a screen stays open. */
export const STAFF_POLLING = { refetchInterval: 30_000 };
