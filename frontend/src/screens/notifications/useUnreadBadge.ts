export const useUnreadBadge: () => string | undefined = () => undefined;
