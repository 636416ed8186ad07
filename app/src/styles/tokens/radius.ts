export const radius = { control: 10, card: 16, bar: 20, pill: 999 } as const;
