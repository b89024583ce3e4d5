export const DeleteAccountScreen = () => null;
