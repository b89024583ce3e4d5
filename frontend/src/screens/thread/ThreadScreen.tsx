export const ThreadScreen = () => null;
