/** Query options that bring in new reports and colleagues' changes while a screen stays open. */
export const DESK_POLLING = { refetchInterval: 30_000 };
