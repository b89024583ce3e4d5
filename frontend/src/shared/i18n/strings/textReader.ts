export const textReader = {} as const;
