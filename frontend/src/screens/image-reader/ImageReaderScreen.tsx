export const ImageReaderScreen = () => null;
