export const TextReaderScreen = () => null;
