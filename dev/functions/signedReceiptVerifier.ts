export const createSignedReceiptVerifier: (dataDir: string) => null = () => null;
