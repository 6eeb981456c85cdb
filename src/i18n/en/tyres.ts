export const tyres = {} as const;
