export const usePurchaseUpdates: () => void = () => undefined;
