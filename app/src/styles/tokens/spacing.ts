export const spacing = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const MIN_TARGET_SIZE = 44;
