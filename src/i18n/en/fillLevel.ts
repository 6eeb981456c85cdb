export const fillLevel = {} as const;
