export const imageReader = {} as const;
