export const drawbar = {} as const;
