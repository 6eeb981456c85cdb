export const openings = {} as const;
