export const usePush: () => void = () => undefined;
