export const gasLeak = {} as const;
